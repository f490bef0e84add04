import { useDeskWords, useWorkplace } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from '../../platform/DatePicker';
import { Chip, Text } from '../../ui';

export function DatesLine({ dates, plan, onChange }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { today, lastDay } = useWorkplace();
  const [isPicking, setPicking] = useState(false);
  const isFull = plan?.spots.every((spot) => spot.state !== 'free');
  return (
    <View style={styles.dates}>
      <Chip
        icon="calendar-month-outline"
        trailingIcon="chevron-down"
        onPress={() => setPicking(true)}
      >
        {words.days(dates)}
      </Chip>
      <Text variant="label" color={isFull ? 'sunInk' : 'mute'}>
        {t(isFull ? 'deskSale.noneFree' : 'desk.tapFreeSpot')}
      </Text>
      <DatePicker
        visible={isPicking}
        value={dates[0]}
        min={today}
        max={lastDay}
        onPick={(picked) => onChange([picked])}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
