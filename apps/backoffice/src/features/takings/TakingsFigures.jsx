import { occupancyOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { FigureCard, Figures } from '../../ui';

export function TakingsFigures({ totals, days }) {
  const { t } = useTranslation();
  const { money, price, percent } = useFormats();
  const { booked, season } = occupancyOf(days);
  const figure = (name, value, parts) => (
    <FigureCard
      label={t(`takings.figures.${name}`)}
      value={value}
      note={t(`takings.figures.${name}Note`, parts)}
    />
  );

  return (
    <Figures>
      {figure('takings', money(totals.takingsCents), {
        online: price(totals.onlineCents),
        desk: price(totals.cashCents + totals.cardCents),
      })}
      {figure('occupied', percent(booked + season), { booked: percent(booked) })}
      {figure('resale', money(totals.resaleCents), { credit: money(totals.creditEarnedCents) })}
      {figure('refunds', money(totals.refundsCents))}
    </Figures>
  );
}
