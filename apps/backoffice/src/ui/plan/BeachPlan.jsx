import { rowName, spotBeside } from '@battigia/rules';
import { sizes } from '@battigia/theme';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import classes from './BeachPlan.module.css';
import { PlanSpot } from './PlanSpot';
import { Shore } from './Shore';
import { ROW_LABEL_WIDTH, WALKWAY_SIZE, usePlanLayout } from './usePlanLayout';

const STEPS = {
  ArrowLeft: { across: -1 },
  ArrowRight: { across: 1 },
  ArrowUp: { down: -1 },
  ArrowDown: { down: 1 },
};
const MEASURES = { '--row-label': `${ROW_LABEL_WIDTH}px`, '--walkway': `${WALKWAY_SIZE}px` };

/**
 * Spots are `{ id, label, row, col, priceCents? }`. `lookOf(spot)` names an umbrella of the theme,
 * and `describe(spot)` may add to what a screen reader says. With `onSelect(spot, event)` the plan
 * is one stop for Tab, and the arrow keys walk it; without, it is a picture. The spot with
 * `revealedId` is scrolled into view.
 */
export function BeachPlan({
  spots,
  lookOf,
  describe,
  selectedIds = [],
  revealedId,
  onSelect,
  isDisabled,
  minSpotWidth = sizes.touch,
  maxHeight = '76dvh',
  ...shore
}) {
  const { t } = useTranslation();
  const { ref, plan, ...spotLook } = usePlanLayout(spots, minSpotWidth);
  const sand = useRef(null);
  const [visitedId, setVisitedId] = useState();
  const spotsById = useMemo(() => new Map(spots.map((spot) => [spot.id, spot])), [spots]);

  const selected = new Set(selectedIds);
  const lookNames = t('plan.looks', { returnObjects: true });
  const tabStop = spotsById.get(visitedId) ?? spotsById.get([...selected][0]) ?? spots[0];
  const spotAt = ({ target }) => spotsById.get(target.closest('[data-spot]')?.dataset.spot);

  useEffect(() => {
    sand.current
      .querySelector(`[data-spot="${revealedId}"]`)
      ?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [revealedId]);

  function select(event) {
    const spot = spotAt(event);
    if (spot && !isDisabled?.(spot)) onSelect(spot, event);
  }

  function walk(event) {
    if (!STEPS[event.key] || !spotAt(event)) return;
    event.preventDefault();
    const next = spotBeside(plan, spotAt(event), STEPS[event.key]);
    if (next) event.currentTarget.querySelector(`[data-spot="${next.id}"]`).focus();
  }

  const behaviour = onSelect
    ? {
        role: 'group',
        onClick: select,
        onKeyDown: walk,
        onFocus: (event) => setVisitedId(spotAt(event)?.id),
      }
    : { role: 'img', tabIndex: 0 };

  function drawSpot({ spot, left, width }) {
    const look = lookOf(spot);
    const control = onSelect && {
      name: [spot.label, lookNames[look], describe?.(spot)].filter(Boolean).join(', '),
      isTabStop: spot === tabStop,
      isDisabled: isDisabled?.(spot),
    };
    return (
      <PlanSpot
        key={spot.id}
        id={spot.id}
        label={spot.label}
        look={look}
        left={left}
        width={width}
        isSelected={selected.has(spot.id)}
        {...spotLook}
        {...control}
      />
    );
  }

  return (
    <Shore {...shore}>
      <div
        ref={ref}
        aria-label={t('plan.name')}
        className={classes.window}
        style={{ ...MEASURES, maxHeight }}
        {...behaviour}
      >
        <div
          ref={sand}
          className={classes.sand}
          style={{ width: ROW_LABEL_WIDTH + plan.width, height: plan.height }}
        >
          {plan.walkwaysAlongSea.map((top) => (
            <div key={top} className={classes.alongSea} style={{ top }} />
          ))}
          {plan.walkwaysToSea.map((left) => (
            <div key={left} className={classes.toSea} style={{ left }} />
          ))}
          {plan.rows.map(({ row, top, height, places, spots: inRow }) => (
            <div key={row} className={classes.row} style={{ top, height }}>
              <RowLabel spots={inRow} />
              {places.map(drawSpot)}
            </div>
          ))}
        </div>
      </div>
    </Shore>
  );
}

function RowLabel({ spots }) {
  const { price } = useFormats();
  const prices = new Set(spots.map((spot) => spot.priceCents).filter(Boolean));
  return (
    <div className={classes.rowLabel}>
      <b>{rowName(spots)}</b>
      {prices.size > 0 && price(Math.min(...prices))}
      {prices.size > 1 && '+'}
    </div>
  );
}
