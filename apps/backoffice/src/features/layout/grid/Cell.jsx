import { umbrellaSvg } from '@battigia/theme';
import { memo } from 'react';
import { svgUrl } from '../../../ui/Drawing';
import classes from './Cell.module.css';

export const LOOKS = ['free', 'vacant', 'season', 'blocked', 'selected'];

// As backgrounds, thousands of umbrellas change their look far quicker than as images.
export const LOOK_STYLES = LOOKS.map(
  (look) =>
    `.${classes.cell} [data-look=${look}] { background-image: url("${svgUrl(umbrellaSvg(look))}") }`,
).join('\n');

function lookOf({ soldOnline }, { isSelected, isSubscribed }) {
  if (isSelected) return 'selected';
  if (isSubscribed) return 'season';
  return soldOnline ? 'free' : 'vacant';
}

// An edit keeps the objects of the spots that it leaves alone, so their cells are not redrawn.
export const Cell = memo(function Cell({ id, col, spot, describe, ...marks }) {
  const name = describe(spot, marks);
  const cell = {
    id,
    role: 'gridcell',
    'aria-label': name,
    'aria-colindex': col + 1,
    className: classes.cell,
    style: { '--col': col },
  };
  if (!spot) return <div {...cell} />;

  const { isSelected, isBlocked, isDuplicate } = marks;
  return (
    <div title={name} aria-selected={isSelected} aria-invalid={isDuplicate || undefined} {...cell}>
      <i data-look={lookOf(spot, marks)} data-online={spot.soldOnline} />
      {isBlocked && <i data-look="blocked" />}
      <span>{spot.label}</span>
    </div>
  );
});
