import { Image, Text } from '@mantine/core';
import { mdiImagePlusOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../locales';
import { Card, ConfirmDialog, FileDrop, Notice, Tag, useToast } from '../../ui';
import { Photo } from './Photo';
import classes from './Photos.module.css';
import { PHOTO_LIMITS, PHOTO_TYPES, usePhotoUpload } from './usePhotoUpload';
import { useSettingsCalls } from './useSettings';

export function PhotosCard({ settings: { photos, photoIds } }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const toast = useToast();
  const { orderPhotos, removePhoto } = useSettingsCalls();
  const { upload, waiting, failures } = usePhotoUpload(photos.length);
  const [removing, setRemoving] = useState(null);
  const ordering = useMutation({
    mutationFn: orderPhotos,
    scope: { id: 'photo-order' },
    onError: (error) => toast.failed(error),
  });

  const order = ordering.isPending ? ordering.variables : photoIds;
  const move = (from, to) =>
    ordering.mutate(order.toSpliced(from, 1).toSpliced(to, 0, order[from]));
  const count = (
    <Tag tone="mute">
      {t('establishment.photos.count', { used: photos.length, ...PHOTO_LIMITS })}
    </Tag>
  );

  return (
    <Card
      title={t('establishment.photos.title')}
      note={t('establishment.photos.note')}
      aside={count}
    >
      <div className={classes.photos}>
        {order.map((id, index) => {
          const url = photos[photoIds.indexOf(id)];
          return (
            <Photo
              key={id}
              url={url}
              index={index}
              isLast={index === order.length - 1}
              onMove={move}
              onRemove={() => setRemoving({ id, url })}
            />
          );
        })}
        {photos.length < PHOTO_LIMITS.photos && (
          <FileDrop
            multiple
            className={classes.drop}
            icon={mdiImagePlusOutline}
            accept={PHOTO_TYPES.join()}
            isBusy={waiting > 0}
            label={
              waiting > 0
                ? t('establishment.photos.uploading', { count: waiting })
                : t('establishment.photos.add')
            }
            hint={t('establishment.photos.kinds', PHOTO_LIMITS)}
            onFiles={upload}
          />
        )}
      </div>
      {failures.length > 0 && (
        <Notice
          tone="danger"
          mt="lg"
          title={t('establishment.photos.failed', { count: failures.length })}
        >
          {failures.map(({ index, name, error }) => (
            <Text key={index}>
              <b>{name}</b>: {errorText(error, PHOTO_LIMITS)}
            </Text>
          ))}
        </Notice>
      )}
      {removing && (
        <ConfirmDialog
          danger
          title={t('establishment.photos.removeTitle')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removePhoto(removing.id)}
          onClose={() => setRemoving(null)}
        >
          <Image alt="" src={removing.url} radius="md" h={180} mb="md" />
          {t('establishment.photos.removeBody')}
        </ConfirmDialog>
      )}
    </Card>
  );
}
