import { Group, Text } from '@mantine/core';

export function Fact({ label, children }) {
  return (
    <Group role="group" aria-label={label} justify="space-between" align="baseline" wrap="nowrap">
      <Text c="mute">{label}</Text>
      <Text fw={700} ta="right" miw="min(45%, 9ch)" flex="1" style={{ overflowWrap: 'anywhere' }}>
        {children}
      </Text>
    </Group>
  );
}
