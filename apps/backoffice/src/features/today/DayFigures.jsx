import { countDay, keptBookings, occupancyPercent, runsBeach } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useWorkplace } from '../../session';
import { FigureCard, Figures } from '../../ui';

export function DayFigures({ day }) {
  const { t } = useTranslation();
  const { money, price } = useFormats();
  const { role, today } = useWorkplace();
  const counts = countDay(day.bookings);
  const used = day.dayState === 'closed' ? 0 : day.occupiedSpots;
  const percent = occupancyPercent({ spots: day.spots, bookedSpots: used, seasonSpots: 0 });
  const resold = keptBookings(day.bookings).filter(({ source }) => source === 'resale').length;
  const released = resold + day.plan.filter(({ state }) => state === 'released').length;
  const toPay = t('today.figures.toPay', { count: counts.unpaid });

  return (
    <Figures mb="lg">
      <FigureCard
        label={t('today.figures.occupied')}
        value={`${percent}%`}
        note={t('today.figures.ofSpots', { used, count: day.spots })}
      />
      {day.date > today ? (
        <FigureCard label={t('today.figures.booked')} value={counts.all} note={toPay} />
      ) : (
        <FigureCard
          label={t('today.figures.arrived')}
          value={`${counts.arrived} / ${counts.all}`}
          note={t(day.date === today ? 'today.figures.toCome' : 'today.figures.notCheckedIn', {
            guests: counts.to_arrive,
          })}
        />
      )}
      {runsBeach(role) ? (
        <FigureCard
          label={t('today.figures.takings')}
          value={money(day.takingsCents)}
          note={t('takings.figures.takingsNote', {
            online: price(day.onlineCents),
            desk: price(day.cashCents + day.cardCents),
          })}
        />
      ) : (
        <FigureCard
          label={t('today.figures.free')}
          value={day.freeSpots}
          note={t('today.figures.freeNote')}
        />
      )}
      {runsBeach(role) ? (
        <FigureCard
          label={t('today.figures.resold')}
          value={released > 0 ? t('today.figures.partOf', { part: resold, all: released }) : 0}
          note={t(released > 0 ? 'today.figures.credit' : 'today.figures.noneReleased', {
            amount: money(day.creditEarnedCents),
          })}
        />
      ) : (
        <FigureCard
          label={t('today.figures.toCollect')}
          value={money(day.unpaidCents)}
          note={toPay}
        />
      )}
    </Figures>
  );
}
