import { LIMITS, ROLES, emailField } from '@battigia/rules';
import { Radio, Stack, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog, DialogActions, Problem, SendButton, useSendForm, useToast } from '../../ui';
import { useStaff } from './useStaff';

// Adding someone twice would quietly change their role, one's own included.
const newcomerTo = (members) =>
  z.object({
    email: emailField.refine((email) => members.every((member) => member.email !== email), {
      params: { text: 'staff.alreadyThere' },
    }),
    role: z.enum(ROLES),
  });

export function GrantDialog({ onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { query, setRole } = useStaff();
  const form = useSendForm({
    schema: newcomerTo(query.data?.items ?? []),
    initialValues: { email: '', role: 'staff' },
    async send({ email, role }) {
      await setRole({ email }, role);
      toast.done(t('staff.added', { email }));
      onClose();
    },
  });

  return (
    <Dialog title={t('staff.add')} onClose={onClose}>
      <Stack component="form" gap="lg" {...form.formProps}>
        <TextInput
          data-autofocus
          type="email"
          autoComplete="off"
          label={t('signIn.email')}
          description={t('staff.emailHint')}
          {...form.getInputProps('email')}
        />
        <Radio.Group label={t('staff.role')} {...form.getInputProps('role')}>
          <Stack mt="xs">
            {ROLES.map((role) => (
              <Radio
                key={role}
                value={role}
                label={<b>{t(`common.roles.${role}`)}</b>}
                description={t(`staff.may.${role}`)}
              />
            ))}
          </Stack>
        </Radio.Group>
        <Problem error={form.problem} values={{ limit: LIMITS.staffPerEstablishment }} />
        <DialogActions onCancel={onClose}>
          <SendButton type="submit" loading={form.isSending}>
            {t('staff.grant')}
          </SendButton>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
