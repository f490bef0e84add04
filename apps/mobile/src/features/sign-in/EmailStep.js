import { emailField } from '@battigia/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorText } from '../../locales';
import { useSession } from '../../session';
import { Button, FormField, Notice, Text } from '../../ui';
import { useRequestCode } from './useSignIn';
import { StepHeading } from './WelcomeFrame';

const resolver = zodResolver(z.object({ email: emailField }));

export function EmailStep({ email, onSent }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { status } = useSession();
  const request = useRequestCode();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { email } });

  const submit = handleSubmit((form) => {
    if (request.isPending) return;
    request.mutate(form.email, {
      onSuccess: () => onSent(form.email),
      onError: (error) => setError('email', { type: 'server', message: errorText(error) }),
    });
  });

  return (
    <>
      <StepHeading title={t('signIn.headline')}>{t('signIn.promise')}</StepHeading>
      {status === 'expired' && (
        <Notice tone="sun" icon="clock-alert-outline">
          {t('errors.signed_out')}
        </Notice>
      )}
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        explain={() => t('signIn.emailInvalid')}
        icon="email-outline"
        placeholder={t('signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={Boolean(email)}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button kind="main" loading={request.isPending} onPress={submit}>
        {t('signIn.sendCode')}
      </Button>
      <Text variant="note" color="mute" align="center">
        {t('signIn.noPassword')}
      </Text>
    </>
  );
}
