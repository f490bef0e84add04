import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { ListRow } from '../../ui';
import { Section } from './Section';

const listOf = (preview) =>
  [
    { name: 'refunded', icon: 'cash-refund', tone: 'ok', count: preview.refundedBookings },
    { name: 'lost', icon: 'ticket-outline', tone: 'danger', count: preview.lostBookings },
    {
      name: 'ended',
      icon: 'umbrella-beach-outline',
      tone: 'danger',
      count: preview.endedSubscriptions,
    },
    { name: 'credit', icon: 'wallet-outline', tone: 'danger', count: preview.forfeitedCreditCents },
    { name: 'erased', icon: 'account-remove-outline' },
    { name: 'kept', icon: 'book-lock-outline' },
  ].filter(({ count }) => count !== 0);

/** What deleting this account will do, leaving out what does not apply to it. */
export function Consequences({ preview }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const amounts = {
    refund: money(preview.refundCents),
    credit: money(preview.forfeitedCreditCents),
  };
  return (
    <Section title={t('deletion.list')}>
      {listOf(preview).map(({ name, count, ...look }) => (
        <ListRow
          key={name}
          {...look}
          title={t(`deletion.${name}.title`, { count, ...amounts })}
          note={t(`deletion.${name}.note`, { count, ...amounts })}
        />
      ))}
    </Section>
  );
}
