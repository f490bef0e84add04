import { Alert } from '@mantine/core';
import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import { Icon } from './Drawing';

const ICONS = { ok: mdiCheckCircleOutline, sun: mdiAlertOutline, danger: mdiAlertCircleOutline };
const STYLES = { title: { font: 'var(--font-strong)' }, message: { font: 'var(--font-body)' } };

export function Notice({ tone = 'sea', icon = ICONS[tone] ?? mdiInformationOutline, ...props }) {
  const role = tone === 'danger' ? 'alert' : 'status';
  return (
    <Alert
      role={role}
      variant="light"
      color={tone}
      icon={<Icon path={icon} />}
      styles={STYLES}
      {...props}
    />
  );
}
