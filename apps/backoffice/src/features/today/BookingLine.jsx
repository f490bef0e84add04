import { useDeskWords } from '@battigia/app-kit';
import { remarkOn } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { Guest } from '../desk/Guest';
import { StatusTag } from '../desk/StatusTag';

export function BookingLine({ booking }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { remark, alert } = remarkOn(booking);
  const time = booking.checkedInAt && words.time(booking.checkedInAt);
  const note = `${t(`manage.remarks.${remark}`, { time })} · ${words.money(booking.amountCents)}`;
  return (
    <>
      <Guest label={booking.spotLabel} name={booking.customerName} note={note} alert={alert} />
      <StatusTag status={booking.status} />
    </>
  );
}
