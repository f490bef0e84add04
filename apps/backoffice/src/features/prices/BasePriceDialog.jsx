import { changeSpots, idsOf, layoutRows } from '@battigia/rules';
import { Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog, DialogActions, Problem, SendButton, useSendForm, useToast } from '../../ui';
import { useSaveLayout } from '../layout/useLayout';
import { RowPriceFields } from './RowPriceFields';
import { priceText, soleCents, typedPriceField } from './typedPrices';

const schema = z.object({ prices: z.array(typedPriceField) });

export function BasePriceDialog({ layout, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const saveLayout = useSaveLayout();
  const [rows] = useState(() => layoutRows(layout.spots));

  // Only the rows that were changed are written, onto the newest layout: a colleague's work stays.
  function repriced(prices) {
    return rows.reduce((spots, row, index) => {
      const dayPriceCents = prices[index];
      const isChanged = dayPriceCents && dayPriceCents !== soleCents(row);
      return isChanged ? changeSpots(spots, idsOf(row.spots), { dayPriceCents }) : spots;
    }, layout.spots);
  }

  const form = useSendForm({
    schema,
    initialValues: { prices: rows.map(soleCents).map(priceText) },
    async send({ prices }) {
      await saveLayout({ version: layout.version, spots: repriced(prices) });
      toast.done(t('prices.base.saved'));
      onClose();
    },
  });

  return (
    <Dialog
      size={620}
      title={t('prices.base.title')}
      closeOnClickOutside={!form.isDirty()}
      onClose={onClose}
    >
      <Stack component="form" gap="lg" {...form.formProps}>
        <Text c="mute">{t('prices.base.note')}</Text>
        <RowPriceFields form={form} rows={rows} hint={t('prices.base.blank')} />
        <Problem error={form.problem} />
        <DialogActions onCancel={onClose}>
          <SendButton type="submit" loading={form.isSending}>
            {t('common.save')}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
