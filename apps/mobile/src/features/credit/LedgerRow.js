import { dateAt, formatTime, yearOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { ListRow, Text, joinedRow } from '../../ui';

const LOOKS = {
  earned: { icon: 'arrow-bottom-left', sign: '+', ink: 'ok' },
  spent: { icon: 'arrow-top-right', sign: '−', ink: 'ink' },
  reversed: { icon: 'arrow-u-left-top', sign: '−', ink: 'sunInk' },
};

export function LedgerRow({ entry, subscription: { establishment, today }, isFirst, isLast }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const kind = entry.amountCents < 0 ? 'reversed' : entry.kind;
  const { icon, sign, ink } = LOOKS[kind];

  const dayWords = (date) =>
    formats.date(date, yearOf(date) === yearOf(today) ? 'dayLongMonth' : 'dayMonthYear');
  const writtenOn = dateAt(entry.createdAt, establishment.timeZone);
  const day = writtenOn === today ? t('common.today') : dayWords(writtenOn);

  return (
    <ListRow
      accessible
      icon={icon}
      title={t(`credit.entries.${kind}`, { date: entry.date && dayWords(entry.date) })}
      note={`${day}, ${formatTime(entry.createdAt, establishment.timeZone)}`}
      style={joinedRow({ isFirst, isLast })}
    >
      <Text variant="strong" color={ink}>
        {sign + formats.money(Math.abs(entry.amountCents))}
      </Text>
    </ListRow>
  );
}
