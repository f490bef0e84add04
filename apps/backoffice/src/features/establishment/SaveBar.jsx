import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Card, Problem, SendButton } from '../../ui';

/** It stays in view wherever the long form is scrolled to, and so does a refusal. */
export function SaveBar({ form }) {
  const { t } = useTranslation();
  return (
    <Card
      pos="sticky"
      bottom="var(--space-lg)"
      mt="lg"
      py="md"
      shadow="md"
      bd="2px solid sea"
      style={{ zIndex: 2 }}
      data-pinned-bar
    >
      <Problem error={form.problem} mb="md" />
      <Group gap="sm">
        <Text fw={600} mr="auto">
          {t('establishment.unsaved')}
        </Text>
        <Button variant="outline" disabled={form.isSending} onClick={form.discard}>
          {t('establishment.discard')}
        </Button>
        <SendButton type="submit" variant="main" loading={form.isSending}>
          {t('establishment.save')}
        </SendButton>
      </Group>
    </Card>
  );
}
