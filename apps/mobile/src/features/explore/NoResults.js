import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Button, EmptyState } from '../../ui';

function explanationOf({ text, date, amenities, nextFreeDate }) {
  if (nextFreeDate) return 'explore.empty.freeLater';
  if (amenities.length > 0) return 'explore.empty.noAmenities';
  if (date) return text ? 'explore.empty.noFreeMatch' : 'explore.empty.nothingFree';
  return text ? 'explore.empty.noMatch' : 'explore.empty.noBeaches';
}

/** Says why the list is empty, and offers the smallest change that may fill it. */
export function NoResults({ filter, nextFreeDate }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { date, amenities, setAmenities, setDate, setText } = filter;
  const text = filter.text.trim();
  const words = {
    text,
    date: date && formats.date(date),
    next: nextFreeDate && formats.date(nextFreeDate),
  };

  function wayOn() {
    if (nextFreeDate) {
      return { label: t('explore.empty.showDate', words), onPress: () => setDate(nextFreeDate) };
    }
    if (amenities.length > 0) {
      return { label: t('explore.empty.clearAmenities'), onPress: () => setAmenities([]) };
    }
    if (date) return { label: t('explore.empty.showAll'), onPress: () => setDate(null) };
    if (text) return { label: t('explore.empty.clearSearch'), onPress: () => setText('') };
  }

  return (
    <EmptyState
      illustration={nextFreeDate || !(text || amenities.length > 0) ? 'closed' : 'search'}
      title={t('explore.empty.title')}
      body={t(explanationOf({ text, date, amenities, nextFreeDate }), words)}
      action={wayOn()}
    >
      {nextFreeDate && (
        <Button kind="text" onPress={() => setDate(null)}>
          {t('explore.empty.showAll')}
        </Button>
      )}
    </EmptyState>
  );
}
