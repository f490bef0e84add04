import { Box, Group, Paper, Text, Title } from '@mantine/core';

/** With `flush`, a table or list inside reaches the card's edges. */
export function Card({ title, note, aside, flush, children, ...props }) {
  return (
    <Paper
      radius="lg"
      shadow="sm"
      p={flush ? 0 : 'lg'}
      miw={0}
      style={flush && { overflow: 'clip' }}
      {...props}
    >
      {title && (
        <Group p={flush ? 'lg' : 0} pb="md">
          <Box flex="1 1 160px">
            <Title order={2}>{title}</Title>
            {note && (
              <Text size="sm" c="mute" mt={2}>
                {note}
              </Text>
            )}
          </Box>
          {aside}
        </Group>
      )}
      {children}
    </Paper>
  );
}
