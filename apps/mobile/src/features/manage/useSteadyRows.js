import { steadyRows } from '@battigia/rules';
import { useState } from 'react';

/**
 * Rows that hold still while the day changes, and are put back in order only when `occasion` does.
 * Those from `sortedCount` on have joined since.
 */
export function useSteadyRows(wanted, all, occasion) {
  const sorted = { wanted, occasion, rows: wanted ?? [], sortedCount: wanted?.length ?? 0 };
  const [list, setList] = useState(sorted);
  if (wanted === list.wanted && occasion === list.occasion) return list;

  const holdsStill = wanted && occasion === list.occasion && list.rows.length > 0;
  const next = holdsStill ? { ...list, wanted, rows: steadyRows(list.rows, wanted, all) } : sorted;
  setList(next);
  return next;
}
