import { cancellationChoices } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineHint, useIsOnline } from '../../connection';
import { useServerNow } from '../../session';
import { Button, Text } from '../../ui';
import { useDeadlineWords } from '../booking/useDeadlineWords';
import { CancelDialog } from './CancelDialog';

export function Cancellation({ order, shown }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deadlineWords = useDeadlineWords(order.establishment.timeZone);
  const choices = cancellationChoices(order.bookings, shown, useServerNow());

  // The dialog keeps the choices it opened with, so a passing deadline cannot swap the ticked one.
  const [offered, setOffered] = useState(null);

  return (
    <>
      {choices.length > 0 && (
        <View style={styles.offer}>
          <Button kind="danger" disabled={!isOnline} onPress={() => setOffered(choices)}>
            {t('pass.cancel.action', { count: order.bookings.length })}
          </Button>
          <Text variant="note" color="mute" align="center">
            {t('booking.refundable.body', {
              count: 1,
              ...deadlineWords(choices[0].bookings[0].cancellableUntil),
            })}
          </Text>
          <OfflineHint style={styles.hint}>{t('connection.neededToCancel')}</OfflineHint>
        </View>
      )}
      {offered && <CancelDialog order={order} choices={offered} onClose={() => setOffered(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: 'center', paddingBottom: space.md },
  hint: { marginTop: space.sm },
});
