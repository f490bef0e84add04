import { Button, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { MoneyInput, amountText } from '../../ui';
import { stepPrice } from './typedPrices';

const STEPS_CENTS = [-500, -100, 100, 500];

/** The form's `prices`: a text for each of `rows`. A blank one stands for the spots' own prices. */
export function RowPriceFields({ form, rows, hint }) {
  const { t } = useTranslation();
  const { price } = useFormats();

  function baseText({ lowestCents, highestCents }) {
    const amount = amountText(lowestCents);
    if (lowestCents < highestCents) return `${amount}–${amountText(highestCents)}`;
    return t('prices.base.placeholder', { amount });
  }

  function changeAll(stepCents) {
    const changed = rows.map((row, index) => stepPrice(form.values.prices[index], row, stepCents));
    form.setFieldValue('prices', changed);
  }

  return (
    <Stack gap="sm">
      <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="sm">
        {rows.map((row, index) => (
          <MoneyInput
            key={row.row}
            label={t('prices.row', row)}
            placeholder={baseText(row)}
            {...form.getInputProps(`prices.${index}`)}
          />
        ))}
      </SimpleGrid>
      <Text size="sm" c="mute">
        {hint}
      </Text>
      <Group role="group" aria-label={t('prices.allRows')} gap="sm">
        <Text size="sm" fw={600} mr="xs">
          {t('prices.allRows')}
        </Text>
        {STEPS_CENTS.map((cents) => (
          <Button key={cents} variant="light" px="md" onClick={() => changeAll(cents)}>
            {cents < 0 ? '−' : '+'}
            {price(Math.abs(cents))}
          </Button>
        ))}
      </Group>
    </Stack>
  );
}
