import { dialLink } from '@battigia/rules';
import { Anchor } from '@mantine/core';

export function PhoneLink({ phone }) {
  return (
    <Anchor href={dialLink(phone)} fw={600} py="md" underline="always" textWrap="nowrap">
      {phone}
    </Anchor>
  );
}
