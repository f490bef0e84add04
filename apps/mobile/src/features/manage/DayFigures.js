import { useWorkplace } from '@battigia/app-kit';
import { countDay, runsBeach } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Card, Glow, Icon, Text } from '../../ui';

export function DayFigures({ date, day }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { id: establishmentId, role, today } = useWorkplace();
  const counts = day && countDay(day.bookings);

  return (
    <View style={styles.figures}>
      {date > today ? (
        <Figure label={t('manage.figures.booked')} value={counts?.all} />
      ) : (
        <Figure
          label={t('manage.figures.arrived')}
          value={counts && `${counts.arrived} / ${counts.all}`}
        />
      )}
      <Figure label={t('manage.figures.free')} value={day?.freeSpots} />
      {runsBeach(role) ? (
        <Figure
          label={t('manage.figures.takings')}
          value={day && formats.price(day.takingsCents)}
          onPress={() => navigation.navigate('DayClose', { establishmentId, date })}
        />
      ) : (
        <Figure label={t('manage.filters.to_arrive')} value={counts?.to_arrive} />
      )}
    </View>
  );
}

function Figure({ label, value, onPress }) {
  const [seen, setSeen] = useState({ value });
  if (value !== seen.value) setSeen({ value, hasChanged: seen.value !== undefined });

  const shown = value ?? '–';
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={styles.figure}
    >
      {seen.hasChanged && <Glow key={value} />}
      <View style={styles.caption}>
        <Text variant="note" color="mute">
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size={16} color="sea" />}
      </View>
      <Text variant="large">{shown}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
