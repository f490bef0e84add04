import { useDeskWords } from '@battigia/app-kit';
import { clampDate, closureImpact, paidCents } from '@battigia/rules';
import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../session';
import { FigureCard, Figures, PageHeader, QueryView } from '../../ui';
import { DaySwitcher } from '../desk/DaySwitcher';
import { useChosenDate } from '../desk/useAddress';
import { DeskGuests, OnlineGuests } from './AffectedGuests';
import { ClosedDay, OpenDay } from './DayStatus';
import { useClosure } from './useClosure';

export function ClosurePage() {
  const { t } = useTranslation();
  const { seasonStart, seasonEnd } = useWorkplace();
  const [chosenDate, chooseDate] = useChosenDate();
  const date = clampDate(chosenDate, seasonStart, seasonEnd);
  const query = useClosure(date);
  return (
    <>
      <PageHeader title={t('closure.title')}>
        <DaySwitcher date={date} min={seasonStart} max={seasonEnd} onChange={chooseDate} />
      </PageHeader>
      <QueryView query={query}>{(closure) => <Closure key={date} closure={closure} />}</QueryView>
    </>
  );
}

function Closure({ closure }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  const impact = closureImpact(closure.bookings);
  const { online, atDesk, inTill } = impact;
  const amounts = {
    online: money(paidCents(online.flat())),
    desk: money(paidCents(inTill.flat())),
  };
  const guests = (count) => t('closure.guests', { count });
  const Status = closure.isClosed ? ClosedDay : OpenDay;

  return (
    <Stack gap="lg">
      <Status closure={closure} impact={impact} amounts={amounts} />
      <Figures cols={{ base: 1, xs: 3 }}>
        <FigureCard
          label={t('closure.affected')}
          value={closure.bookings.length}
          note={guests(online.length + atDesk.length)}
        />
        <FigureCard
          label={t('closure.toCards')}
          value={amounts.online}
          note={guests(online.length)}
        />
        <FigureCard label={t('closure.atTill')} value={amounts.desk} note={guests(inTill.length)} />
      </Figures>
      {atDesk.length > 0 && <DeskGuests parties={atDesk} />}
      {online.length > 0 && <OnlineGuests parties={online} />}
    </Stack>
  );
}
