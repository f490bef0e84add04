import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineHint, useIsOnline } from '../../connection';
import { useFormats } from '../../locales';
import { Button, Text } from '../../ui';

/** Offers to release a period, or to take it back when all of it is released already. */
export function PeriodFooter({ choices, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOnline = useIsOnline();

  const { toRelease, toTakeBack, lockedCount, creditCents } = choices;
  const released = toRelease.length > 0 || toTakeBack.length === 0;
  const dates = released ? toRelease : toTakeBack;
  const notes = [
    creditCents > 0 && t('calendar.period.earns', { amount: formats.money(creditCents) }),
    lockedCount > 0 && t('calendar.period.locked', { count: lockedCount }),
  ].filter(Boolean);

  return (
    <>
      <View aria-live="polite" style={styles.summary}>
        <Text variant="heading" color={dates.length > 0 ? 'ink' : 'mute'}>
          {formats.dates(dates) || t('calendar.period.nothing')}
        </Text>
        {notes.length > 0 && (
          <Text variant="note" color="mute">
            {notes.join(' · ')}
          </Text>
        )}
      </View>
      <Button
        kind={released ? 'main' : 'primary'}
        disabled={dates.length === 0 || !isOnline}
        onPress={() => onChange({ dates, released })}
      >
        {t(`calendar.period.${released ? 'release' : 'takeBack'}`, { count: dates.length })}
      </Button>
      <OfflineHint />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 50, justifyContent: 'center', paddingTop: space.sm },
});
