import {
  MINUTE,
  SIGN_IN_CODE_DURATION,
  SIGN_IN_CODE_LENGTH as digits,
  signInCodeField,
} from '@battigia/rules';
import { space } from '@battigia/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useErrorText } from '../../locales';
import { Button, FormField, Notice, Text } from '../../ui';
import { CodeField } from './CodeField';
import { useRequestCode, useVerifyCode } from './useSignIn';
import { StepHeading } from './WelcomeFrame';

const FORM = {
  resolver: zodResolver(z.object({ code: signInCodeField })),
  defaultValues: { code: '' },
  // A code that is still being typed is not wrong yet.
  reValidateMode: 'onSubmit',
};

export function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const verify = useVerifyCode(email);
  const resend = useRequestCode();
  const { control, handleSubmit, clearErrors, resetField, setError, setFocus } = useForm(FORM);

  const showError = (error) => setError('code', { type: 'server', message: errorText(error) });

  function startOver() {
    resetField('code');
    setFocus('code');
  }

  const submit = handleSubmit(({ code }) => {
    if (verify.isPending) return;
    resend.reset();
    verify.mutate(code, {
      onError(error) {
        if (error.code === 'code_invalid') startOver();
        showError(error);
      },
    });
  });

  return (
    <>
      <StepHeading title={t('signIn.checkMail')}>
        {t('signIn.codeSentTo', { digits })} <Text variant="strong">{email}</Text>
      </StepHeading>
      {resend.isSuccess && (
        <Notice tone="ok" icon="email-check-outline">
          {t('signIn.resent')}
        </Notice>
      )}
      <FormField
        as={CodeField}
        control={control}
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.codeHint', { minutes: SIGN_IN_CODE_DURATION / MINUTE })}
        explain={() => t('signIn.codeIncomplete', { digits })}
        onEdit={() => clearErrors()}
        onComplete={() => submit()}
      />
      <Button kind="main" loading={verify.isPending} onPress={submit}>
        {t('signIn.title')}
      </Button>
      <View style={styles.otherWays}>
        <Button
          kind="text"
          loading={resend.isPending}
          onPress={() => resend.mutate(email, { onSuccess: startOver, onError: showError })}
        >
          {t('signIn.resend')}
        </Button>
        <Button kind="text" onPress={onChangeEmail}>
          {t('signIn.changeEmail')}
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  otherWays: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -space.md,
    marginVertical: -space.sm,
  },
});
