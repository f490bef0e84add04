import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { PageHeader, QueryView } from '../../ui';
import { SetUpChecklist } from '../join/SetUpChecklist';
import { PhotosCard } from './PhotosCard';
import { SettingsForm } from './SettingsForm';
import { useSettings } from './useSettings';

export function EstablishmentPage() {
  const { t } = useTranslation();
  const query = useSettings();
  return (
    <>
      <PageHeader title={t('nav.establishment')} />
      <SetUpChecklist />
      <QueryView query={query}>
        {(settings) => (
          <Stack gap="lg">
            <PhotosCard settings={settings} />
            <SettingsForm settings={settings} />
          </Stack>
        )}
      </QueryView>
    </>
  );
}
