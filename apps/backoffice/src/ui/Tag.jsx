import { Badge as Pill, ThemeIcon } from '@mantine/core';

/** `tone` is `sea`, `ok`, `sun`, `season`, `danger` or `mute`. */
export function Tag({ tone = 'sea', ...props }) {
  return (
    <Pill
      component="span"
      variant="light"
      color={tone}
      h={24}
      px={10}
      fz="xs"
      tt="none"
      lts={0}
      miw="max-content"
      {...props}
    />
  );
}

/** The pale rounded square that leads a row, with a spot's label or an icon. */
export function Badge({ tone = 'sea', children }) {
  return (
    <ThemeIcon
      variant="light"
      color={tone}
      c={tone === 'sea' ? 'deep' : undefined}
      size={44}
      w="auto"
      px={6}
      fw={700}
      flex="none"
    >
      {children}
    </ThemeIcon>
  );
}
