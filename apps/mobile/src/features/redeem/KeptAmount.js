import { useDeskWords } from '@battigia/app-kit';
import { readAmount } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';
import { Reminder } from '../scanner/Reminder';

export function KeptAmount({ sale, onDrop }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { cents } = readAmount(sale.typed);
  return (
    <Reminder
      icon="timer-sand"
      color="sunInk"
      title={words.name(sale.customerName)}
      note={t('redeem.kept', { amount: cents ? words.money(cents) : sale.typed })}
    >
      <IconButton icon="close" label={t('redeem.dropKept')} onPress={onDrop} />
    </Reminder>
  );
}
