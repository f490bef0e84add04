import { clampDate } from '@battigia/rules';
import { colors, space } from '@battigia/theme';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Button } from '../ui';

// The system's pickers deal in instants of the phone's zone; noon is clear of clock changes.
const toInstant = (date) => (date ? new Date(`${date}T12:00:00`) : undefined);

function toDate(instant) {
  const day = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return new Date(day).toISOString().slice(0, 10);
}

/** Picking a date calls `onPick` and then `onClose`. */
export function DatePicker({ visible, value, min, max, onPick, onClose }) {
  if (!visible) return null;

  const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
  return (
    <Picker
      value={toInstant(clampDate(value ?? min, min, max))}
      minimumDate={toInstant(min)}
      maximumDate={toInstant(max)}
      onClose={onClose}
      onPick={(instant) => {
        onPick(toDate(instant));
        onClose();
      }}
    />
  );
}

function AndroidPicker({ onPick, onClose, ...dates }) {
  // Given new handlers, the open dialog would jump back to the date that it started on.
  const [handlers] = useState({ onValueChange: (_, day) => onPick(day), onDismiss: onClose });
  return <DateTimePicker {...dates} {...handlers} />;
}

// Not a native modal, since iOS cannot present one while a sheet is still closing.
function IosPicker({ value, onPick, onClose, ...range }) {
  const { t, i18n } = useTranslation();
  const [chosen, setChosen] = useState(value);
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <DateTimePicker
            {...range}
            value={chosen}
            display="inline"
            themeVariant="light"
            accentColor={colors.sea}
            locale={i18n.language}
            onValueChange={(_, day) => setChosen(day)}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button kind="text" onPress={onClose}>
            {t('common.cancel')}
          </Button>
          <Button onPress={() => onPick(chosen)}>{t('common.done')}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: space.sm },
  content: { alignItems: 'center', paddingHorizontal: 0, paddingBottom: space.sm },
});
