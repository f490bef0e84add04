import { useDeskWords } from '@battigia/app-kit';
import { Button, Group, List, Progress, Stack, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../session';
import { Card, ConfirmDialog, Notice, Tag } from '../../ui';
import { ReasonDialog } from '../desk/ReasonDialog';
import { useCloseDay, useReopenDay } from './useClosure';

function Heading({ date, tag, note, action }) {
  const words = useDeskWords();
  const { today } = useWorkplace();
  return (
    <Group justify="space-between">
      <Stack gap="xs" flex="1 1 300px">
        <Group gap="sm">
          <Title order={2}>{words.day(date)}</Title>
          {tag}
        </Group>
        <Text c="mute" maw={640} style={{ overflowWrap: 'anywhere' }}>
          {note}
        </Text>
      </Stack>
      {date >= today && action}
    </Group>
  );
}

export function OpenDay({ closure: { date, bookings }, impact: { online, atDesk }, amounts }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { today } = useWorkplace();
  const closeDay = useCloseDay(date);
  const [isAsking, setAsking] = useState(false);

  return (
    <Card>
      <Heading
        date={date}
        tag={<Tag tone="ok">{t('closure.open')}</Tag>}
        note={t(date < today ? 'errors.dates_passed' : 'closure.about')}
        action={
          <Button color="danger" data-screen-only onClick={() => setAsking(true)}>
            {t('closure.thisDay')}
          </Button>
        }
      />
      {isAsking && (
        <ReasonDialog
          title={t('closure.ask.title', { date: words.date(date) })}
          hint={t('closure.ask.hint')}
          suggestions={t('closure.ask.reasons', { returnObjects: true })}
          confirmLabel={t(bookings.length > 0 ? 'closure.ask.confirm' : 'closure.thisDay')}
          cancelLabel={t('closure.ask.stayOpen')}
          send={closeDay}
          onClose={() => setAsking(false)}
        >
          <Notice tone="sun" title={t('closure.ask.cancels', { count: bookings.length })}>
            <List>
              {online.length > 0 && <List.Item>{t('closure.ask.online', amounts)}</List.Item>}
              {atDesk.length > 0 && (
                <List.Item>{t('closure.ask.desk', { count: atDesk.length, ...amounts })}</List.Item>
              )}
              <List.Item>{t('closure.ask.subscribers')}</List.Item>
            </List>
          </Notice>
        </ReasonDialog>
      )}
    </Card>
  );
}

export function ClosedDay({ closure: { date, reason, bookings }, impact }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const reopenDay = useReopenDay(date);
  const [isAsking, setAsking] = useState(false);

  return (
    <Card>
      <Heading
        date={date}
        tag={<Tag tone="danger">{t('closure.closed')}</Tag>}
        note={t('desk.history.reason', { reason })}
        action={
          <Button
            variant="default"
            data-screen-only
            disabled={impact.standing > 0}
            onClick={() => setAsking(true)}
          >
            {t('closure.reopen.action')}
          </Button>
        }
      />
      {bookings.length > 0 && <ClosingProgress {...impact} all={bookings.length} />}
      {isAsking && (
        <ConfirmDialog
          title={t('closure.reopen.title', { date: words.date(date) })}
          confirmLabel={t('closure.reopen.confirm')}
          onConfirm={reopenDay}
          onClose={() => setAsking(false)}
        >
          {t('closure.reopen.body')}
        </ConfirmDialog>
      )}
    </Card>
  );
}

function ClosingProgress({ settled, all, failedCents }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  const isDone = settled === all;
  return (
    <Stack gap="sm" mt="lg">
      <Progress
        aria-label={t('closure.progress')}
        size="lg"
        color={isDone ? 'ok' : 'sea'}
        value={(100 * settled) / all}
      />
      <Text role="status" fw={600}>
        {isDone ? t('closure.finished', { count: all }) : t('closure.underWay', { settled, all })}
      </Text>
      {failedCents > 0 && (
        <Notice tone="danger" title={t('closure.failed', { amount: money(failedCents) })}>
          {t('closure.failedAdvice')}
        </Notice>
      )}
    </Stack>
  );
}
