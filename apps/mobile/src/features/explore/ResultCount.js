import { useTranslation } from 'react-i18next';
import { Announcement } from '../../ui';

/** Tells screen readers how much a search has found. */
export function ResultCount({ search }) {
  const { t } = useTranslation();
  const describe = ({ items, nextCursor }) =>
    nextCursor
      ? t('explore.foundMany', { total: items.length })
      : t('explore.found', { count: items.length });
  const isAnswered = search.data && !search.isPlaceholderData;
  return <Announcement words={isAnswered ? describe(search.data.pages[0]) : null} />;
}
