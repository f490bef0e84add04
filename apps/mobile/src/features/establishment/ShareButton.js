import { usePublicOptions } from '@battigia/app-kit';
import { useTranslation } from 'react-i18next';
import { shareLink } from '../../platform/share';
import { IconButton, useToast } from '../../ui';

export function ShareButton({ establishment: { id, name, town } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const options = usePublicOptions();

  async function share() {
    const { appUrl } = options.data ?? (await options.refetch({ throwOnError: true })).data;
    const text = t('establishment.share.text', { name, town });
    const { wasCopied } = await shareLink({ text, url: `${appUrl}/beach/${id}` });
    if (wasCopied) toast(t('establishment.share.copied'));
  }

  return (
    <IconButton
      kind="floating"
      icon="share-variant-outline"
      label={t('establishment.share.label')}
      onPress={() => share().catch(() => toast(t('establishment.share.failed')))}
    />
  );
}
