import { changedIds } from '@battigia/rules';
import { useEffect, useState } from 'react';
import { GLOW_MS } from '../../ui';

const NONE = new Set();

/** The ids of the items that came, or whose `stateOf` changed, a moment ago. */
export function useJustChanged(items, stateOf) {
  const [known, setKnown] = useState(items);
  const [ids, setIds] = useState(NONE);

  if (items !== known) {
    setKnown(items);
    const changed = known && items ? changedIds(known, items, stateOf) : [];
    if (changed.length > 0) setIds(new Set([...ids, ...changed]));
  }

  useEffect(() => {
    if (ids === NONE) return;
    const timer = setTimeout(() => setIds(NONE), GLOW_MS);
    return () => clearTimeout(timer);
  }, [ids]);

  return ids;
}
