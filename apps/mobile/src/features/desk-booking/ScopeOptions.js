import { useDeskWords } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Option, Text } from '../../ui';

/** Which part of a stay a change is for. With nothing to choose, it only names that part. */
export function ScopeOptions({ choices, chosen, onChoose }) {
  const { t } = useTranslation();
  const { stay } = useDeskWords();

  if (choices.length === 1) return <Text variant="strong">{stay(chosen.bookings)}</Text>;
  return (
    <View role="radiogroup" style={styles.options}>
      {choices.map((choice) => (
        <Option
          key={choice.scope}
          title={t(`desk.scopes.${choice.scope}`)}
          note={stay(choice.bookings)}
          checked={choice === chosen}
          onPress={() => onChoose(choice.scope)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
});
