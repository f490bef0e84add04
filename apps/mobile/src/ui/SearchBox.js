import { LIMITS } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Loading } from './Loading';

/** A search field that `label` names and prompts, with a button to empty it. */
export function SearchBox({ label, value, busy, onChangeText, ...field }) {
  const { t } = useTranslation();
  const clear = () => onChangeText('');
  return (
    <Field
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={LIMITS.textLength}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        <>
          {busy && <Loading size="small" style={styles.busy} />}
          {value !== '' && (
            <IconButton icon="close" label={t('explore.clearText')} onPress={clear} />
          )}
        </>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  busy: { flexGrow: 0, padding: space.md },
});
