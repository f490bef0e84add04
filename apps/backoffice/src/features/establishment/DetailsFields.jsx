import { formatPosition, readPosition } from '@battigia/rules';
import { Box, SimpleGrid, Skeleton, TextInput } from '@mantine/core';
import { Suspense, lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../ui';

const PositionMap = lazy(async () => ({ default: (await import('./PositionMap')).PositionMap }));

export function Pair({ children }) {
  return (
    <SimpleGrid type="container" cols={{ base: 1, '340px': 2 }} spacing="lg">
      {children}
    </SimpleGrid>
  );
}

export function NameField({ form, ...props }) {
  const { t } = useTranslation();
  return (
    <TextInput
      label={t('establishment.name')}
      autoComplete="organization"
      {...props}
      {...form.getInputProps('name')}
    />
  );
}

export function AddressFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Pair>
        <TextInput
          label={t('establishment.address')}
          autoComplete="street-address"
          {...form.getInputProps('address')}
        />
        <TextInput
          label={t('establishment.town')}
          autoComplete="address-level2"
          {...form.getInputProps('town')}
        />
      </Pair>
      <TextInput
        label={t('establishment.position.label')}
        description={t('establishment.position.hint')}
        autoComplete="off"
        {...form.getInputProps('position')}
      />
    </>
  );
}

export function MapField({ form, ...size }) {
  const { lat, lng } = readPosition(form.values.position);
  return (
    <Box display="grid" {...size}>
      <Suspense fallback={<Skeleton radius="md" />}>
        <PositionMap
          lat={lat}
          lng={lng}
          onPick={(position) => form.setFieldValue('position', formatPosition(position))}
        />
      </Suspense>
    </Box>
  );
}

export function SeasonFields({ form }) {
  const { t } = useTranslation();
  return (
    <Pair>
      <DateField label={t('establishment.seasonStart')} {...form.getInputProps('seasonStart')} />
      <DateField
        label={t('establishment.seasonEnd')}
        min={form.values.seasonStart}
        {...form.getInputProps('seasonEnd')}
      />
    </Pair>
  );
}
