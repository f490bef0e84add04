import { NativeSelect, SimpleGrid, Stack, TextInput, Textarea } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Card, UnsavedGuard } from '../../ui';
import { AmenitiesField } from './AmenitiesField';
import { AddressFields, MapField, NameField, Pair, SeasonFields } from './DetailsFields';
import { CreditShareCard, PayoutCard } from './MoneyCards';
import { SaveBar } from './SaveBar';
import { useSettingsForm } from './useSettingsForm';

const timeZonesWith = (own) => [...new Set([own, ...Intl.supportedValuesOf('timeZone')])].sort();

export function SettingsForm({ settings }) {
  const { t } = useTranslation();
  const form = useSettingsForm(settings);

  return (
    <form {...form.formProps}>
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
        <Card title={t('establishment.details')} note={t('establishment.detailsNote')}>
          <Stack gap="lg">
            <NameField form={form} />
            <Textarea
              label={t('establishment.description')}
              autosize
              minRows={4}
              {...form.getInputProps('description')}
            />
            <Pair>
              <TextInput
                type="tel"
                label={t('establishment.phone')}
                {...form.getInputProps('phone')}
              />
              <TextInput
                label={t('establishment.openingHours')}
                {...form.getInputProps('openingHours')}
              />
            </Pair>
            <AmenitiesField {...form.getInputProps('amenities')} />
          </Stack>
        </Card>
        <Card
          title={t('establishment.place')}
          note={t('establishment.placeNote')}
          display="flex"
          style={{ flexDirection: 'column' }}
        >
          <Stack gap="lg" flex={1}>
            <AddressFields form={form} />
            <MapField form={form} mih={280} flex={1} />
          </Stack>
        </Card>
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg" my="lg">
        <Card title={t('establishment.season')} note={t('establishment.seasonNote')}>
          <Stack gap="lg">
            <SeasonFields form={form} />
            <NativeSelect
              label={t('establishment.timeZone')}
              data={timeZonesWith(settings.timeZone)}
              {...form.getInputProps('timeZone')}
            />
          </Stack>
        </Card>
        <CreditShareCard form={form} />
      </SimpleGrid>
      <PayoutCard settings={settings} />
      {form.isDirty() && <SaveBar form={form} />}
      <UnsavedGuard when={form.isDirty()} />
    </form>
  );
}
