import { useDeskWords } from '@battigia/app-kit';
import { Group, Stack, Text } from '@mantine/core';
import { Badge } from '../../ui';

/** A spot's label, who has it, and a note, which `alert` colours. */
export function Guest({ label, tone, name, note, alert }) {
  const words = useDeskWords();
  return (
    <Group wrap="nowrap" miw={0} flex="1">
      <Badge tone={tone}>{label}</Badge>
      <Stack gap={0} miw={0}>
        <Text fw={700} lineClamp={2} style={{ overflowWrap: 'anywhere' }}>
          {words.name(name)}
        </Text>
        <Text size="sm" c={alert ?? 'mute'} fw={alert && 600}>
          {note}
        </Text>
      </Stack>
    </Group>
  );
}
