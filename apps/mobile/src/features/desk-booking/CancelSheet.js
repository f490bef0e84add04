import { useCancellation } from '@battigia/app-kit';
import { paidCents } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Notice } from '../../ui';
import { ReasonSheet } from '../desk/ReasonSheet';
import { ScopeOptions } from './ScopeOptions';

const USUAL_REASONS = ['guest', 'weather', 'mistake'];

export function CancelSheet({ sale, booking, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { cancel, scope } = useCancellation(sale, booking);
  const amount = formats.money(paidCents(scope.chosen.bookings));

  return (
    <ReasonSheet
      title={t('desk.cancel.title')}
      hint={t('desk.cancel.hint', { context: sale.paidWith })}
      suggestions={USUAL_REASONS.map((reason) => t(`desk.cancel.reasons.${reason}`))}
      confirmLabel={t('desk.cancel.confirm')}
      cancelLabel={t('desk.cancel.keep')}
      mutation={cancel}
      body={{ bookingIds: scope.bookingIds }}
      onClose={onClose}
    >
      <ScopeOptions {...scope} />
      <Notice tone="sun" title={t(`desk.cancel.money.${sale.paidWith}`, { amount })} />
    </ReasonSheet>
  );
}
