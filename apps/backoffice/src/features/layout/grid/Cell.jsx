import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../locales';
import { Umbrella } from '../../../ui';
import classes from './Cell.module.css';

// An edit keeps the objects of the spots that it leaves alone, so their cells are not redrawn.
export const Cell = memo(function Cell({ id, col, spot, ...marks }) {
  const { t } = useTranslation();
  const { price } = useFormats();
  const { isSelected, isBlocked, isDuplicate } = marks;
  const cell = {
    id,
    role: 'gridcell',
    'aria-colindex': col + 1,
    className: classes.cell,
    style: { '--col': col },
  };
  if (!spot) return <div aria-label={t('layout.sand')} {...cell} />;

  const look = spot.soldOnline ? 'free' : 'vacant';
  const facts = [
    spot.label,
    price(spot.dayPriceCents),
    t('layout.loungers', { count: spot.loungers }),
    t(`layout.looks.${look}`),
    isBlocked && t('layout.looks.blocked'),
    isDuplicate && t('layout.fields.labelTaken'),
  ];
  const name = facts.filter(Boolean).join(', ');

  return (
    <div
      title={name}
      aria-label={name}
      aria-selected={isSelected}
      aria-invalid={isDuplicate || undefined}
      {...cell}
    >
      <Umbrella look={isSelected ? 'selected' : look} />
      {isBlocked && <Umbrella look="blocked" />}
      <span>{spot.label}</span>
    </div>
  );
});
