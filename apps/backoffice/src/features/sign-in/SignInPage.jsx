import { emailField } from '@battigia/rules';
import { TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi, useSession } from '../../session';
import { Notice, useSendForm } from '../../ui';
import { CodeStep } from './CodeStep';
import { Doorway } from './Doorway';

const schema = z.object({ email: emailField });

export function SignInPage() {
  const { t } = useTranslation();
  const api = useApi();
  const { status } = useSession();
  const [sentTo, setSentTo] = useState(null);
  const form = useSendForm({
    schema,
    initialValues: { email: '' },
    send: ({ email }) => api.accounts.requestCode({ email }).then(() => setSentTo(email)),
  });

  if (sentTo) return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <Doorway
      title={t('signIn.title')}
      intro={t('signIn.noPassword')}
      form={form}
      submitLabel={t('signIn.sendCode')}
    >
      {status === 'expired' && <Notice tone="sun">{t('errors.signed_out')}</Notice>}
      <TextInput
        type="email"
        autoComplete="email"
        autoFocus
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        {...form.getInputProps('email')}
      />
    </Doorway>
  );
}
