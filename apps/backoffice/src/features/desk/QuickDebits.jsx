import { quickDebits } from '@battigia/rules';
import { Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { amountText } from '../../ui';

/** `onPick` gets the amount as it would be typed. */
export function QuickDebits({ balanceCents, disabled, onPick }) {
  const { t } = useTranslation();
  const { price } = useFormats();
  return (
    <Group gap="sm">
      {quickDebits(balanceCents).map((cents) => (
        <Button
          key={cents}
          variant="light"
          disabled={disabled}
          onClick={() => onPick(amountText(cents))}
        >
          {cents === balanceCents ? t('redeem.all', { amount: price(cents) }) : price(cents)}
        </Button>
      ))}
    </Group>
  );
}
