import { capitalise } from '@battigia/rules';
import { radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { useFontScale } from '../../platform/textSize';
import {
  BeachPhoto,
  Card,
  Divider,
  ListRow,
  Text,
  Touchable,
  WRAPPING_ROW,
  Words,
  useIsNarrow,
} from '../../ui';

const ONE_WORD = 82;
const TWO_WORDS = 120;

export function StayCard({ establishment, spots, dates, disabled, onAddSpot, onAddDays }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOneDay = dates.length === 1;

  return (
    <Card>
      <View style={styles.beach}>
        <BeachPhoto establishment={establishment} style={styles.photo} />
        <Words>
          <Text variant="heading">{establishment.name}</Text>
          <Text variant="note" color="mute">
            {establishment.town}
          </Text>
        </Words>
      </View>
      <Divider />
      {spots.map((spot, index) => (
        <ListRow
          key={spot.id}
          label={spot.label}
          title={t('booking.row', { row: spot.row })}
          note={t('booking.included', { count: spot.loungers })}
          style={index > 0 && styles.furtherSpot}
        >
          {index === 0 && (
            <RowAction disabled={disabled} onPress={onAddSpot}>
              {t('booking.spots.action', { count: spots.length })}
            </RowAction>
          )}
        </ListRow>
      ))}
      <Divider />
      <ListRow
        icon="calendar-blank-outline"
        title={isOneDay ? capitalise(formats.date(dates[0], 'long')) : formats.dates(dates)}
        note={t('booking.wholeDays', { count: dates.length })}
      >
        <RowAction disabled={disabled} onPress={onAddDays}>
          {t('booking.days.action', { count: dates.length })}
        </RowAction>
      </ListRow>
    </Card>
  );
}

function RowAction({ children, ...props }) {
  const maxWidth = (useIsNarrow() ? ONE_WORD : TWO_WORDS) * useFontScale();
  return (
    <Touchable {...props} style={[styles.action, { maxWidth }]}>
      <Text variant="label" color="sea" align="right">
        {children}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  beach: { ...WRAPPING_ROW, gap: space.md, padding: space.lg },
  photo: { width: 64, height: 64, borderRadius: radii.field },
  furtherSpot: { paddingTop: 0 },
  action: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radii.field,
  },
});
