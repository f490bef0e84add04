import { creditFor, establishmentSettingsField } from '@battigia/rules';
import { Group, NumberInput, Stack, Text, Title } from '@mantine/core';
import { mdiBankOutline, mdiWalletOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Badge, Card, Icon, Notice } from '../../ui';
import { NetworkStatusTag } from '../network/NetworkStatusTag';

const EXAMPLE_PRICE_CENTS = 3000;

export function CreditShareCard({ form }) {
  const { t } = useTranslation();
  const { price } = useFormats();
  const { success, data: percent } = establishmentSettingsField.shape.creditPercent.safeParse(
    form.values.creditPercent,
  );

  return (
    <Card title={t('establishment.credit')} note={t('establishment.creditNote')}>
      <Stack gap="lg">
        <NumberInput
          label={t('establishment.creditPercent')}
          description={t('establishment.creditHint')}
          rightSection="%"
          styles={{ wrapper: { width: 120 } }}
          {...form.getInputProps('creditPercent')}
        />
        {success && (
          <Notice icon={mdiWalletOutline}>
            {t('establishment.creditExample', {
              price: price(EXAMPLE_PRICE_CENTS),
              credit: price(creditFor(EXAMPLE_PRICE_CENTS, percent)),
            })}
          </Notice>
        )}
      </Stack>
    </Card>
  );
}

export function PayoutCard({ settings: { status, payoutAccount } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Group gap="lg">
        <Badge>
          <Icon path={mdiBankOutline} size={24} />
        </Badge>
        <Stack gap={2} flex="1 1 280px">
          <Title order={2}>{t('establishment.payout.title')}</Title>
          <Text c="mute">{t(`establishment.payout.${status}`, { payoutAccount })}</Text>
        </Stack>
        <NetworkStatusTag status={status} />
      </Group>
    </Card>
  );
}
