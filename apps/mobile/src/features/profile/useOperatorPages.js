import { usePublicOptions } from '@battigia/app-kit';

const ICONS = { help: 'lifebuoy', terms: 'file-document-outline', privacy: 'shield-lock-outline' };

/** Those of the help, the terms and the privacy notice that the network's operator has published. */
export function useOperatorPages() {
  const { data: options } = usePublicOptions();
  return Object.entries(ICONS)
    .map(([name, icon]) => ({ name, icon, url: options?.[`${name}Url`] }))
    .filter((page) => page.url);
}
