import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';
import { useFavourites, useSetFavourite } from './useFavourites';

// Only the server knows them for today.
const UNCOUNTED = { freeSpots: null, priceFromCents: null };

/** Saves or removes a favourite. `onRemove` takes the removing over. */
export function Heart({ establishment, onRemove, style }) {
  const { t } = useTranslation();
  const setFavourite = useSetFavourite();
  const isSaved = useFavourites().items.some(({ id }) => id === establishment.id);

  function toggle() {
    if (isSaved && onRemove) onRemove();
    else setFavourite({ ...establishment, ...UNCOUNTED }, !isSaved);
  }

  return (
    <IconButton
      kind="floating"
      role="checkbox"
      aria-checked={isSaved}
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'heart' : 'ink'}
      label={t('favourites.heart', { name: establishment.name })}
      onPress={toggle}
      style={style}
    />
  );
}
