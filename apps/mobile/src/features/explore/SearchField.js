import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { SearchBox } from '../../ui';

const TYPING_PAUSE_MS = 200;

/** Searches at each pause in the typing. `text` is the search in force. */
export function SearchField({ text, busy, onSearch }) {
  const { t } = useTranslation();
  const searchSoon = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);

  // A draft lasts until the search catches up, so that links and buttons can set the text too.
  const [draft, setDraft] = useState(null);
  if (draft === text) setDraft(null);

  function type(typed) {
    setDraft(typed);
    searchSoon(typed);
  }

  return (
    <SearchBox
      icon="magnify"
      label={t('explore.search')}
      value={draft ?? text}
      busy={busy}
      onChangeText={type}
    />
  );
}
