import {
  MINUTE,
  SIGN_IN_CODE_DURATION,
  SIGN_IN_CODE_LENGTH,
  signInCodeField,
} from '@battigia/rules';
import { Button, Group, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi, useSession } from '../../session';
import { useSendForm, useToast } from '../../ui';
import { Doorway } from './Doorway';

const digits = SIGN_IN_CODE_LENGTH;
const schema = z.object({ code: signInCodeField });

export function CodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const { signIn } = useSession();
  const form = useSendForm({
    schema,
    initialValues: { code: '' },
    messages: { code: t('signIn.codeIncomplete', { digits }) },
    refusals: { code_invalid: 'code' },
    send: ({ code }) => api.accounts.verifyCode({ email }, code),
    onSent: signIn,
  });
  const resend = useMutation({
    mutationFn: () => api.accounts.requestCode({ email }),
    onSuccess: () => toast.done(t('signIn.resent')),
    onError: (error) => toast.failed(error),
  });

  const field = form.getInputProps('code');

  function sendOnceWhole(event) {
    field.onChange(event);
    if (form.isValid()) event.target.form.requestSubmit();
  }

  return (
    <Doorway
      title={t('signIn.checkMail')}
      intro={
        <>
          {t('signIn.codeSentTo', { digits })} <b>{email}</b>
        </>
      }
      form={form}
      submitLabel={t('signIn.title')}
      footer={
        <Group justify="center" gap={0}>
          <Button variant="subtle" loading={resend.isPending} onClick={() => resend.mutate()}>
            {t('signIn.resend')}
          </Button>
          <Button variant="subtle" onClick={onBack}>
            {t('signIn.changeEmail')}
          </Button>
        </Group>
      }
    >
      <TextInput
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        size="xl"
        styles={{
          input: { font: 'var(--font-title)', letterSpacing: '0.3em', textAlign: 'center' },
        }}
        label={t('signIn.code')}
        description={t('signIn.codeHint', { minutes: SIGN_IN_CODE_DURATION / MINUTE })}
        {...field}
        onChange={sendOnceWhole}
      />
    </Doorway>
  );
}
