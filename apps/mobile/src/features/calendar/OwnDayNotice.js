import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Notice } from '../../ui';
import { useChangeDays } from './useChangeDays';

/** For a subscriber about to pay for a day that they released themselves. */
export function OwnDayNotice({ subscriptionId, spotLabel, date }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const change = useChangeDays(subscriptionId);

  function takeBack() {
    change({ dates: [date], released: false });
    navigation.replace('SubscriptionCalendar', { subscriptionId, date });
  }

  return (
    <Notice
      icon="umbrella-beach-outline"
      title={t('calendar.ownDay.title', { label: spotLabel })}
      action={{ label: t('calendar.ownDay.action'), onPress: takeBack }}
    >
      {t('calendar.ownDay.body', { date: formats.date(date, 'long') })}
    </Notice>
  );
}
