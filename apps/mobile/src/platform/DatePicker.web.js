import { clampDate } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { MonthCalendar, Sheet } from '../ui';

/** Picking a date calls `onPick` and then `onClose`. */
export function DatePicker({ visible, value, min, max, onPick, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} onClose={onClose} title={t('common.pickDate')}>
      <MonthCalendar
        initialDate={clampDate(value ?? min, min, max)}
        minDate={min}
        maxDate={max}
        markedDates={value ? { [value]: { selected: true } } : {}}
        onDayPress={({ dateString }) => {
          onPick(dateString);
          onClose();
        }}
      />
    </Sheet>
  );
}
