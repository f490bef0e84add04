import { dateField } from '@battigia/rules';
import { useSearchParams } from 'react-router';
import { useWorkplace } from '../../session';

/** State that lives in the address, so that it survives a reload. What fails its field is left out. */
export function useAddress(fields) {
  const [params, setParams] = useSearchParams();
  const read = ([name, field]) => [name, field.safeParse(params.get(name)).data];

  function change(changes) {
    const present = Object.fromEntries(new URLSearchParams(location.search));
    const kept = Object.entries({ ...present, ...changes }).filter(([, value]) => value);
    setParams(kept, { replace: true });
  }
  return [Object.fromEntries(Object.entries(fields).map(read)), change];
}

/** Today is left out of the address, so a page left open follows it past midnight. */
export function useChosenDate() {
  const { today } = useWorkplace();
  const [{ date = today }, change] = useAddress({ date: dateField });
  return [date, (chosen) => change({ date: chosen !== today && chosen })];
}
