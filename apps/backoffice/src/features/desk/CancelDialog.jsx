import { useCancellation, useDeskWords } from '@battigia/app-kit';
import { paidCents } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { ReasonDialog } from './ReasonDialog';
import { ScopeOptions } from './ScopeOptions';

export function CancelDialog({ sale, booking, onClose }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  const { cancel, scope } = useCancellation(sale, booking);
  const amount = money(paidCents(scope.chosen.bookings));

  return (
    <ReasonDialog
      title={t('desk.cancel.title')}
      hint={t('desk.cancel.hint', { context: sale.paidWith })}
      suggestions={t('desk.cancel.reasons', { returnObjects: true })}
      confirmLabel={t('desk.cancel.confirm')}
      cancelLabel={t('desk.cancel.keep')}
      send={(reason) => cancel.mutateAsync({ bookingIds: scope.bookingIds, reason })}
      onClose={onClose}
    >
      <ScopeOptions {...scope} />
      <Notice tone="sun" title={t(`desk.cancel.money.${sale.paidWith}`, { amount })} />
    </ReasonDialog>
  );
}
