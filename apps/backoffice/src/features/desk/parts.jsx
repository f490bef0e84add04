import { useDeskErrorText, useDeskWords } from '@battigia/app-kit';
import { dialLink } from '@battigia/rules';
import { Anchor, Group, Radio, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Badge, Notice, Tag } from '../../ui';

const STATUS_TONES = { confirmed: 'sea', checked_in: 'ok', cancelled: 'mute' };

export const REFUND_TONES = { pending: 'sea', deferred: 'sun', done: 'ok', failed: 'danger' };

export function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]}>{t(`desk.status.${status}`)}</Tag>;
}

export function DeskProblem({ error }) {
  const errorText = useDeskErrorText();
  return error && <Notice tone="danger">{errorText(error)}</Notice>;
}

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

export function PhoneLink({ phone }) {
  return (
    <Anchor href={dialLink(phone)} fw={600} py="md" underline="always" textWrap="nowrap">
      {phone}
    </Anchor>
  );
}

/** Which part of a stay a change is for. With nothing to choose, it only names that part. */
export function ScopeOptions({ choices, chosen, onChoose }) {
  const { t } = useTranslation();
  const { stay } = useDeskWords();
  if (choices.length === 1) return <Text fw={700}>{stay(chosen.bookings)}</Text>;
  return (
    <Radio.Group label={t('desk.scope')} value={chosen.scope} onChange={onChoose}>
      <Stack mt="xs">
        {choices.map(({ scope, bookings }) => (
          <Radio
            key={scope}
            value={scope}
            label={
              <>
                {t(`desk.scopes.${scope}`)}
                <Text span display="block" size="sm" c="mute">
                  {stay(bookings)}
                </Text>
              </>
            }
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
