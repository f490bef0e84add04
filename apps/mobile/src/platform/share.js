import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Resolves to `{ wasCopied }`, which only a browser can be. */
export async function shareLink({ text, url }) {
  // Android shares the message alone.
  await Share.share(Platform.OS === 'ios' ? { message: text, url } : { message: `${text} ${url}` });
  return { wasCopied: false };
}
