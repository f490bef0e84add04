import { AMENITIES } from '@battigia/rules';
import { colors, radii, sizes, space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmenityIcon, Button, Chip, Icon, Sheet, Text, Touchable } from '../../ui';

export function AmenityFilter({ amenities, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const count = amenities.length;
  const close = () => setOpen(false);

  const buttons = (
    <View style={styles.buttons}>
      <Button kind="text" disabled={count === 0} onPress={() => onChange([])}>
        {t('explore.amenities.clear')}
      </Button>
      <Button onPress={close} style={styles.done}>
        {t('explore.amenities.show')}
      </Button>
    </View>
  );

  return (
    <>
      <Touchable
        aria-label={t(count > 0 ? 'explore.amenities.chosen' : 'explore.amenities.filter', {
          count,
        })}
        onPress={() => setOpen(true)}
        style={[styles.opener, count > 0 && styles.inUse]}
      >
        <Icon name="tune-variant" size={20} color={count > 0 ? 'white' : 'ink'} />
        {count > 0 && (
          <Text variant="strong" color="white">
            {count}
          </Text>
        )}
      </Touchable>
      <Sheet visible={isOpen} onClose={close} title={t('explore.amenities.title')} footer={buttons}>
        <View style={styles.choices}>
          {AMENITIES.map((name) => {
            const isChosen = amenities.includes(name);
            const others = amenities.filter((other) => other !== name);
            return (
              <Chip
                key={name}
                role="checkbox"
                aria-checked={isChosen}
                selected={isChosen}
                leading={<AmenityIcon name={name} color={isChosen ? 'white' : 'sea'} />}
                onPress={() => onChange(isChosen ? others : [...others, name])}
              >
                {t(`amenities.${name}`)}
              </Chip>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  opener: {
    minWidth: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  inUse: { borderColor: colors.sea, backgroundColor: colors.sea },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  done: { flex: 1 },
});
