import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Badge, Tag } from '../../ui';

const TONES = { confirmed: 'ok', pending: 'sun', ended: 'mute', rejected: 'danger' };

export const STATUSES = Object.keys(TONES);

export function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]}>{t(`subscriptions.status.${status}`)}</Tag>;
}

/** Gives `1 Jun – 15 Sep 2027` for anything with a season's two dates. */
export function usePeriodText() {
  const { dateRange } = useFormats();
  return ({ seasonStart, seasonEnd }) => dateRange(seasonStart, seasonEnd);
}

export function Subscriber({ subscription: { spotLabel, customerName }, note }) {
  const { t } = useTranslation();
  return (
    <Group component="span" gap="md" wrap="nowrap">
      <Badge>{spotLabel}</Badge>
      <span style={{ overflowWrap: 'anywhere' }}>
        <Text span display="block" fw={700}>
          {customerName ?? t('subscriptions.deletedAccount')}
        </Text>
        <Text span display="block" size="sm" c="mute">
          {note}
        </Text>
      </span>
    </Group>
  );
}
