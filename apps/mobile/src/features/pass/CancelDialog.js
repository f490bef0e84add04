import { stayOf } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText, useFormats } from '../../locales';
import { ConfirmDialog, Notice, Option, Text, useToast } from '../../ui';
import { useCancelBookings } from '../bookings/useOrders';

export function CancelDialog({ order, choices, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const errorText = useErrorText();
  const toast = useToast();
  const cancel = useCancelBookings(order.id);
  const [picked, pick] = useState(choices[0]);
  const hasChoice = choices.length > 1;
  const isWhole = ({ bookings }) => bookings.length === order.bookings.length;

  function wordsOf({ bookings }) {
    const { spotLabels, dates, totalCents } = stayOf(bookings);
    return {
      labels: spotLabels.join(', '),
      dates: dates.length > 1 ? formats.dates(dates) : formats.date(dates[0], 'short'),
      total: formats.money(totalCents),
    };
  }

  function confirm() {
    const bookingIds = picked.bookings.map((booking) => booking.id);
    cancel.mutate(bookingIds, {
      onSuccess() {
        if (order.bookings.length > 1) toast(t('pass.cancel.done', wordsOf(picked)));
        onClose();
      },
    });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t(hasChoice ? 'pass.cancel.choose' : 'pass.cancel.title')}
      confirmLabel={t('pass.cancel.confirm')}
      cancelLabel={t('pass.cancel.keep')}
      loading={cancel.isPending}
      onConfirm={confirm}
      onClose={onClose}
    >
      {hasChoice ? (
        <View role="radiogroup" style={styles.options}>
          {choices.map((choice) => (
            <Option
              key={choice.scope}
              title={t(`pass.cancel.scope.${isWhole(choice) ? 'whole' : choice.scope}`)}
              note={t('pass.cancel.part', wordsOf(choice))}
              checked={choice === picked}
              disabled={cancel.isPending}
              onPress={() => pick(choice)}
            />
          ))}
        </View>
      ) : (
        <Text variant="strong">{t('pass.cancel.part', wordsOf(picked))}</Text>
      )}
      <Text color="mute">{t('pass.cancel.body', wordsOf(picked))}</Text>
      {cancel.isError && (
        <Notice tone="danger" icon="alert-circle-outline">
          {errorText(cancel.error)}
        </Notice>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm, marginVertical: space.xs },
});
