import { useCallbackRef } from '@mantine/hooks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { BeachPlan, Dialog, Notice, QueryView } from '../../ui';
import classes from './PlanDialog.module.css';
import { useMinSpotWidth } from './useMinSpotWidth';

const isFree = (spot) => spot.state === 'free';

/** A form beside the plan of the spots that are free on its dates. */
export function PlanDialog({ title, plan, chosenIds, onPick, onClose, children }) {
  const pick = useCallbackRef(onPick);
  return (
    <Dialog title={title} size={1160} onClose={onClose}>
      <div className={classes.halves}>
        {children}
        <div className={classes.plan}>
          <QueryView query={plan}>
            {({ spots }) => <SpotPicker spots={spots} chosenIds={chosenIds} onPick={pick} />}
          </QueryView>
        </div>
      </div>
    </Dialog>
  );
}

// Typing in the form must not redraw thousands of spots.
const looksTheSame = (before, now) =>
  before.spots === now.spots && before.chosenIds.join() === now.chosenIds.join();

const SpotPicker = memo(function SpotPicker({ spots, chosenIds, onPick }) {
  const { t } = useTranslation();
  const { price } = useFormats();
  const minSpotWidth = useMinSpotWidth(spots);
  return (
    <>
      {!spots.some(isFree) && (
        <Notice tone="sun" title={t('deskSale.noneFree')} mb="md">
          {t('desk.noneFree')}
        </Notice>
      )}
      <BeachPlan
        spots={spots}
        lookOf={(spot) => spot.state}
        describe={(spot) => price(spot.priceCents)}
        isDisabled={(spot) => !isFree(spot) && !chosenIds.includes(spot.id)}
        selectedIds={chosenIds}
        revealedId={chosenIds.length === 1 ? chosenIds[0] : undefined}
        onSelect={onPick}
        legend={['free', 'taken', 'selected']}
        minSpotWidth={minSpotWidth}
        maxHeight="var(--plan-height)"
      />
    </>
  );
}, looksTheSame);
