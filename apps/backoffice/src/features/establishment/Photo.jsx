import { ActionIcon, Group } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../session';
import { Icon, Tag } from '../../ui';
import classes from './Photos.module.css';

const DRAGGED = 'application/x-photo-index';

/** It changes place by its arrows, or by being dragged onto another. */
export function Photo({ url, index, isLast, onMove, onRemove }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const text = (key) => t(`establishment.photos.${key}`, { number: index + 1 });
  const holdsPhoto = (event) => event.dataTransfer.types.includes(DRAGGED);

  return (
    <div
      draggable={isOnline}
      className={classes.photo}
      onDragStart={(event) => event.dataTransfer.setData(DRAGGED, index)}
      onDragOver={(event) => holdsPhoto(event) && event.preventDefault()}
      onDrop={(event) =>
        holdsPhoto(event) && onMove(Number(event.dataTransfer.getData(DRAGGED)), index)
      }
    >
      <img src={url} alt={text('photo')} draggable={false} />
      {index === 0 && (
        <Tag pos="absolute" top={8} left={8}>
          {text('cover')}
        </Tag>
      )}
      <Group gap={0} wrap="nowrap">
        <ActionIcon
          aria-label={text('earlier')}
          disabled={index === 0 || !isOnline}
          onClick={() => onMove(index, index - 1)}
        >
          <Icon path={mdiChevronLeft} size={24} />
        </ActionIcon>
        <ActionIcon
          aria-label={text('later')}
          disabled={isLast || !isOnline}
          onClick={() => onMove(index, index + 1)}
        >
          <Icon path={mdiChevronRight} size={24} />
        </ActionIcon>
        <ActionIcon
          aria-label={text('remove')}
          color="danger"
          ml="auto"
          disabled={!isOnline}
          onClick={onRemove}
        >
          <Icon path={mdiTrashCanOutline} />
        </ActionIcon>
      </Group>
    </div>
  );
}
