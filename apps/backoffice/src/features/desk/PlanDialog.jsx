import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { BeachPlan, Dialog, Notice, QueryView } from '../../ui';
import classes from './PlanDialog.module.css';

const isFree = (spot) => spot.state === 'free';

/** A form beside the plan of the spots that are free on its dates. */
export function PlanDialog({ title, plan, chosenIds, onPick, onClose, children }) {
  const { t } = useTranslation();
  const { price } = useFormats();
  return (
    <Dialog title={title} size={1160} xOffset={16} onClose={onClose}>
      <div className={classes.halves}>
        {children}
        <div className={classes.plan}>
          <QueryView query={plan}>
            {({ spots }) => (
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
                  revealedId={chosenIds.length === 1 && chosenIds[0]}
                  onSelect={onPick}
                  legend={['free', 'taken', 'selected']}
                  maxHeight="var(--plan-height)"
                />
              </>
            )}
          </QueryView>
        </div>
      </div>
    </Dialog>
  );
}
