import { idsOf, labelByRow, labelInSequence } from '@battigia/rules';
import { Button, Group, NumberInput, Stack } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, Dialog, DialogActions, useSendForm } from '../../ui';

const HIGHEST_FIRST_NUMBER = 99_999;
const schema = z.object({ first: z.int().min(0).max(HIGHEST_FIRST_NUMBER) });

export function NamingCard({ editor: { spots, selected, edit } }) {
  const { t } = useTranslation();
  const [isNumbering, setNumbering] = useState(false);
  const context = selected.length > 0 ? 'selection' : undefined;
  const named = context ? selected : spots;
  return (
    <Card title={t('layout.naming.title', { context })} note={t('layout.naming.note')}>
      <Group grow gap="sm">
        <Button variant="default" onClick={() => edit((all) => labelByRow(all, idsOf(named)))}>
          {t('layout.naming.byRow')}
        </Button>
        <Button variant="default" onClick={() => setNumbering(true)}>
          {t('layout.naming.inSequence')}
        </Button>
      </Group>
      {isNumbering && (
        <NumberingDialog
          count={named.length}
          onNumber={(first) => edit((all) => labelInSequence(all, idsOf(named), first))}
          onClose={() => setNumbering(false)}
        />
      )}
    </Card>
  );
}

function NumberingDialog({ count, onNumber, onClose }) {
  const { t } = useTranslation();
  const form = useSendForm({
    schema,
    initialValues: { first: 1 },
    send: ({ first }) => onNumber(first),
    onSent: onClose,
  });
  return (
    <Dialog size={420} title={t('layout.naming.numberTitle', { count })} onClose={onClose}>
      <Stack component="form" {...form.formProps}>
        <NumberInput
          data-autofocus
          hideControls
          inputMode="numeric"
          label={t('layout.naming.first')}
          description={t('layout.naming.firstHint')}
          {...form.getInputProps('first')}
        />
        <DialogActions onCancel={onClose}>
          <Button type="submit">{t('layout.naming.number')}</Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
