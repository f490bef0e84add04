import { blockField } from '@battigia/rules';
import { SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../session';
import {
  DateField,
  Dialog,
  DialogActions,
  Problem,
  SendButton,
  useSendForm,
  useToast,
} from '../../ui';
import { useBlockCalls } from './useBlocks';

export function BlockDialog({ spots, names, onBlocked, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const blocks = useBlockCalls();
  const { today, seasonStart } = useWorkplace();
  const firstDay = today > seasonStart ? today : seasonStart;

  const form = useSendForm({
    schema: blockField.refine(({ to }) => to >= today, {
      path: ['to'],
      params: { text: 'errors.dates_passed' },
    }),
    initialValues: { from: firstDay, to: firstDay, reason: '' },
    async send(block) {
      await blocks.add({ ...block, spotIds: spots.map((spot) => spot.id) });
      toast.done(t('blocks.blocked', { count: spots.length }));
      onBlocked();
      onClose();
    },
  });

  return (
    <Dialog title={t('blocks.blockNamed', { names })} onClose={onClose}>
      <Stack component="form" {...form.formProps}>
        <Text c="mute">{t('blocks.effect')}</Text>
        <SimpleGrid cols={2}>
          <DateField label={t('blocks.from')} min={today} {...form.getInputProps('from')} />
          <DateField label={t('blocks.to')} min={form.values.from} {...form.getInputProps('to')} />
        </SimpleGrid>
        <TextInput
          data-autofocus
          autoComplete="off"
          label={t('blocks.reason')}
          description={t('blocks.reasonHint')}
          {...form.getInputProps('reason')}
        />
        <Problem error={form.problem} />
        <DialogActions onCancel={onClose}>
          <SendButton type="submit" loading={form.isSending}>
            {t('blocks.confirm')}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
