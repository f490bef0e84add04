import { LIMITS } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Field, IconButton, Loading } from '../../ui';

const TYPING_PAUSE_MS = 200;

/** Searches at each pause in the typing. `text` is the search in force. */
export function SearchField({ text, busy, onSearch }) {
  const { t } = useTranslation();
  const searchSoon = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);

  // A draft lasts until the search catches up, so that links and buttons can set the text too.
  const [draft, setDraft] = useState(null);
  if (draft === text) setDraft(null);
  const value = draft ?? text;

  function type(typed) {
    setDraft(typed);
    searchSoon(typed);
  }

  return (
    <Field
      role="searchbox"
      icon="magnify"
      aria-label={t('explore.search')}
      placeholder={t('explore.search')}
      value={value}
      onChangeText={type}
      maxLength={LIMITS.textLength}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        <>
          {busy && <Loading size="small" style={styles.busy} />}
          {value !== '' && (
            <IconButton icon="close" label={t('explore.clearText')} onPress={() => type('')} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  busy: { flexGrow: 0, padding: space.md },
});
