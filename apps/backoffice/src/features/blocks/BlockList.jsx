import { Group, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Card, QueryView, SendButton, useToast } from '../../ui';
import { useLabelList } from '../layout/useLabelList';
import { useBlockCalls, useBlocks } from './useBlocks';

export function BlockList() {
  const { t } = useTranslation();
  const title = t('blocks.list');
  return (
    <Card title={title}>
      <QueryView query={useBlocks()} empty={<Text c="mute">{t('blocks.none')}</Text>}>
        {({ items }) => (
          <Stack role="list" aria-label={title} gap="lg">
            {items.map((block) => (
              <Block key={block.id} block={block} />
            ))}
          </Stack>
        )}
      </QueryView>
    </Card>
  );
}

function Block({ block }) {
  const { t } = useTranslation();
  const toast = useToast();
  const blocks = useBlockCalls();
  const { dateRange } = useFormats();
  const listLabels = useLabelList();
  const names = listLabels(block.spotLabels);

  const onUndo = () => blocks.add(block).catch(toast.failed);
  const lift = useMutation({
    mutationFn: () => blocks.lift(block),
    onSuccess: () => toast.done(t('blocks.lifted'), { onUndo }),
    onError: (error) => toast.failed(error),
  });

  return (
    <Group role="listitem" justify="space-between" wrap="nowrap" gap="sm">
      <div style={{ overflowWrap: 'anywhere' }}>
        <Text fw={700}>{names}</Text>
        <Text size="sm">{dateRange(block.from, block.to)}</Text>
        <Text size="sm" c="mute">
          {block.reason}
        </Text>
      </div>
      <SendButton
        variant="light"
        flex="none"
        aria-label={t('blocks.liftNamed', { names })}
        loading={lift.isPending}
        onClick={() => lift.mutate()}
      >
        {t('blocks.lift')}
      </SendButton>
    </Group>
  );
}
