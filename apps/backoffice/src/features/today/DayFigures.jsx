import { countDay, keptBookings, occupancyPercent, runsBeach } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useEstablishment } from '../../session';
import { FigureCard, Figures } from '../../ui';

export function DayFigures({ day }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'today.figures' });
  const { money, price } = useFormats();
  const { role, today } = useEstablishment();
  const counts = countDay(day.bookings);
  const percent = occupancyPercent({
    spots: day.spots,
    bookedSpots: day.occupiedSpots,
    seasonSpots: 0,
  });
  const resold = keptBookings(day.bookings).filter(({ source }) => source === 'resale').length;
  const released = resold + day.plan.filter(({ state }) => state === 'released').length;
  const toPay = t('toPay', { count: counts.unpaid });

  return (
    <Figures mb="lg">
      <FigureCard
        label={t('occupied')}
        value={`${percent}%`}
        note={t('ofSpots', { used: day.occupiedSpots, count: day.spots })}
      />
      {day.date > today ? (
        <FigureCard label={t('booked')} value={counts.all} note={toPay} />
      ) : (
        <FigureCard
          label={t('arrived')}
          value={`${counts.arrived} / ${counts.all}`}
          note={t(day.date === today ? 'toCome' : 'notCheckedIn', { guests: counts.to_arrive })}
        />
      )}
      {runsBeach(role) ? (
        <FigureCard
          label={t('takings')}
          value={money(day.takingsCents)}
          note={t('split', {
            online: price(day.onlineCents),
            desk: price(day.cashCents + day.cardCents),
          })}
        />
      ) : (
        <FigureCard label={t('free')} value={day.freeSpots} note={t('freeNote')} />
      )}
      {runsBeach(role) ? (
        <FigureCard
          label={t('resold')}
          value={released > 0 ? t('partOf', { part: resold, all: released }) : 0}
          note={t(released > 0 ? 'credit' : 'noneReleased', {
            amount: money(day.creditEarnedCents),
          })}
        />
      ) : (
        <FigureCard label={t('toCollect')} value={money(day.unpaidCents)} note={toPay} />
      )}
    </Figures>
  );
}
