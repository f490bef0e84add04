import { SimpleGrid, Text } from '@mantine/core';
import { Children } from 'react';
import { Card } from './Card';

/** A row of figure cards, two abreast on a tablet or a phone. */
export function Figures({ children, ...props }) {
  return (
    <SimpleGrid
      cols={{ base: 2, md: Children.toArray(children).length }}
      spacing={{ base: 'sm', xs: 'lg' }}
      {...props}
    >
      {children}
    </SimpleGrid>
  );
}

export function FigureCard({ label, value, note }) {
  return (
    <Card role="group" aria-label={label} py="md">
      <Text size="sm" c="mute">
        {label}
      </Text>
      <Text size="xl" fw={700} lh={1.3}>
        {value}
      </Text>
      <Text size="sm" c="mute">
        {note}
      </Text>
    </Card>
  );
}
