import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';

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
