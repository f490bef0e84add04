import { useDeskWords } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Button, ButtonRow, Card, ListRow, Notice, Option } from '../../ui';
import { DeskProblem } from '../desk/DeskProblem';
import { RejectSheet } from './RejectSheet';
import { useDecision } from './useRequests';

export function RequestCard({ request }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const formats = useFormats();
  const isOnline = useIsOnline();
  const confirm = useDecision(request);
  const [putOnline, setPutOnline] = useState(true);
  const [isRejecting, setRejecting] = useState(false);

  const { spotLabel: spot, number } = request;
  const name = words.name(request.customerName);
  const facts = [number && t('requests.number', { number }), formats.season(request)];
  const isConfirming = confirm.isPending || confirm.isSuccess;
  const isRuledOut = request.rivals.length > 0;

  return (
    <Card role="group" aria-label={t('requests.card', { name, spot })} style={styles.card}>
      <ListRow
        label={spot}
        title={name}
        note={facts.filter(Boolean).join(' · ')}
        style={styles.who}
      />
      <Clashes request={request} />
      {!request.soldOnline && !isRuledOut && (
        <Option
          role="checkbox"
          title={t('requests.putOnline', { spot })}
          note={t('requests.putOnlineNote')}
          checked={putOnline}
          onPress={() => setPutOnline(!putOnline)}
        />
      )}
      <DeskProblem error={confirm.error} />
      <ButtonRow>
        <Button
          kind="outline"
          disabled={!isOnline || isConfirming}
          onPress={() => setRejecting(true)}
        >
          {t('requests.reject')}
        </Button>
        <Button
          kind="soft"
          disabled={!isOnline || isRuledOut}
          loading={isConfirming}
          onPress={() => confirm.mutate({ decision: 'confirm', putOnline })}
        >
          {t('requests.confirm')}
        </Button>
      </ButtonRow>
      {isRejecting && <RejectSheet request={request} onClose={() => setRejecting(false)} />}
    </Card>
  );
}

function Clashes({ request: { spotLabel: spot, rivals, bookedDates } }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const formats = useFormats();
  const count = bookedDates.length;

  if (rivals.length > 0) {
    const describe = (rival) => `${words.name(rival.customerName)}, ${formats.season(rival)}`;
    return (
      <Notice tone="danger" icon="account-alert-outline" title={t('requests.rival', { spot })}>
        {rivals.map(describe).join('\n')}
      </Notice>
    );
  }
  if (count === 0) return null;
  return (
    <Notice tone="sun" icon="calendar-alert" title={t('requests.booked', { spot, count })}>
      {t('requests.bookedNote', { count, dates: words.dates(bookedDates) })}
    </Notice>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  who: { paddingHorizontal: 0, paddingVertical: 0 },
});
