import { yearOf } from '@battigia/rules';
import { useFormats } from '../../locales';

/** Turns a season into `1 Jun – 15 Sep 2027`. */
export function useSeasonWords() {
  const formats = useFormats();
  return ({ seasonStart, seasonEnd }) => {
    const startStyle = yearOf(seasonStart) === yearOf(seasonEnd) ? 'dayMonth' : 'dayMonthYear';
    return `${formats.date(seasonStart, startStyle)} – ${formats.date(seasonEnd, 'dayMonthYear')}`;
  };
}
