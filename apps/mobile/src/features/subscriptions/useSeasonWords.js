import { useFormats } from '../../locales';

/** Turns a season into `1 Jun – 15 Sep 2027`. */
export function useSeasonWords() {
  const formats = useFormats();
  return ({ seasonStart, seasonEnd }) => formats.dateRange(seasonStart, seasonEnd);
}
