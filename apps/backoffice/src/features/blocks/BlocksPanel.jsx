import { inReadingOrder, isDraftSpot } from '@battigia/rules';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../ui';
import { useLabelList } from '../layout/useLabelList';
import { BlockDialog } from './BlockDialog';
import { BlockList } from './BlockList';

export function BlocksPanel({ editor: { selected, select } }) {
  const { t } = useTranslation();
  const listLabels = useLabelList();
  const [isBlocking, setBlocking] = useState(false);
  const names = listLabels(inReadingOrder(selected).map((spot) => spot.label));
  const hasUnsaved = selected.some(isDraftSpot);

  return (
    <>
      <Card title={t('blocks.title')} note={names || t('blocks.note')}>
        {hasUnsaved && (
          <Notice tone="sun" mb="md">
            {t('blocks.saveFirst')}
          </Notice>
        )}
        <Button
          fullWidth
          disabled={selected.length === 0 || hasUnsaved}
          onClick={() => setBlocking(true)}
        >
          {t('blocks.block', { count: selected.length })}
        </Button>
      </Card>
      <BlockList />
      {isBlocking && (
        <BlockDialog
          spots={selected}
          names={names}
          onBlocked={() => select([])}
          onClose={() => setBlocking(false)}
        />
      )}
    </>
  );
}
