import { deskCancellationChoices, paidCents } from '@battigia/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Notice } from '../../ui';
import { ReasonSheet } from '../desk/ReasonSheet';
import { useSaleChange } from '../desk/useDesk';
import { ScopeOptions } from './ScopeOptions';

const USUAL_REASONS = ['guest', 'weather', 'mistake'];

export function CancelSheet({ sale, booking, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const cancel = useSaleChange(sale.id, 'cancel');
  const [scope, setScope] = useState(null);
  const choices = deskCancellationChoices(sale.bookings, booking, sale.today);
  const chosen = choices.find((choice) => choice.scope === scope) ?? choices[0];
  const amount = formats.money(paidCents(chosen.bookings));

  return (
    <ReasonSheet
      title={t('desk.cancel.title')}
      hint={t('desk.cancel.hint', { context: sale.paidWith })}
      suggestions={USUAL_REASONS.map((reason) => t(`desk.cancel.reasons.${reason}`))}
      confirmLabel={t('desk.cancel.confirm')}
      cancelLabel={t('desk.cancel.keep')}
      mutation={cancel}
      body={{ bookingIds: chosen.bookings.map(({ id }) => id) }}
      onClose={onClose}
    >
      <ScopeOptions choices={choices} chosen={chosen} onChoose={setScope} />
      <Notice tone="sun" title={t(`desk.cancel.money.${sale.paidWith}`, { amount })} />
    </ReasonSheet>
  );
}
