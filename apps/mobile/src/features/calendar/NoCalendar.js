import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';

/** Where a link leads when the subscription is pending, rejected or ended. */
export function NoCalendar({ subscription: { id, status, establishment } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toCredit = {
    label: t('credit.see'),
    onPress: () => navigation.replace('Credit', { subscriptionId: id }),
  };
  const toList = {
    label: t('subscriptions.title'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Subscriptions' }),
  };
  return (
    <EmptyState
      illustration={status === 'pending' ? 'subscriptions' : 'closed'}
      title={t(`calendar.none.${status}.title`)}
      body={t(`calendar.none.${status}.body`, { name: establishment.name })}
      action={status === 'ended' ? toCredit : toList}
    />
  );
}
