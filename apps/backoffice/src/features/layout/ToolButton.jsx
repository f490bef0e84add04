import { ActionIcon, Tooltip } from '@mantine/core';
import { Icon } from '../../ui';

export function ToolButton({ icon, label, isOn, ...props }) {
  return (
    <Tooltip label={label} openDelay={300}>
      <ActionIcon
        variant={isOn ? 'filled' : 'default'}
        aria-label={label}
        aria-pressed={isOn}
        {...props}
      >
        <Icon path={icon} />
      </ActionIcon>
    </Tooltip>
  );
}
