import { LIMITS } from '@battigia/rules';
import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { Icon } from '../Drawing';

const TYPING_PAUSE_MS = 250;

export function SearchField({ onSearch, ...props }) {
  const search = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);
  return (
    <TextInput
      type="search"
      aria-label={props.label ?? props.placeholder}
      leftSection={<Icon path={mdiMagnify} />}
      maxLength={LIMITS.textLength}
      onChange={(event) => search(event.target.value.trim())}
      {...props}
    />
  );
}
