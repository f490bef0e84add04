import { stored } from '@battigia/backoffice/src/session/stored';
import { CloseButton, Group, Paper, Text } from '@mantine/core';
import { useArrivingMail } from '../../front-ends/arriving-mail';

export function MailBanner({ deskUrl }) {
  const { mail, dismiss } = useArrivingMail(deskUrl, stored.token);
  if (!mail) return null;

  return (
    <Paper
      role="status"
      pos="fixed"
      top={16}
      right={16}
      ml={16}
      p="lg"
      bg="ink"
      radius="lg"
      shadow="md"
      style={{ zIndex: 500 }}
      data-screen-only
    >
      <Group wrap="nowrap">
        <div>
          <Text size="sm" c="sunOnDark">
            Dev inbox · {mail.to}
          </Text>
          <Text fw={700} c="white">
            {mail.subject || mail.text}
          </Text>
        </div>
        <CloseButton
          aria-label="Dismiss mail"
          variant="transparent"
          c="white"
          size="xl"
          iconSize={22}
          onClick={dismiss}
        />
      </Group>
    </Paper>
  );
}
