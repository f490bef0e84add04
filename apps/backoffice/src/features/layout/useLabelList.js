import { useTranslation } from 'react-i18next';

const MOST_NAMED = 6;

/** Words spot labels as `A1, A2 and A3`, or as the first few `and 20 more`. */
export function useLabelList() {
  const { t } = useTranslation();
  return (labels) => {
    if (labels.length <= MOST_NAMED) return t('layout.labelList', { labels });
    const named = labels.slice(0, MOST_NAMED - 1);
    const rest = t('layout.more', { count: labels.length - named.length });
    return t('layout.labelList', { labels: [...named, rest] });
  };
}
