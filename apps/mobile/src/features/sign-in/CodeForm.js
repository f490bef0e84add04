import {
  MINUTE,
  SIGN_IN_CODE_DURATION,
  SIGN_IN_CODE_LENGTH as digits,
  signInCodeField,
} from '@battigia/rules';
import { space } from '@battigia/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useErrorText } from '../../locales';
import { Button, FormField, Notice } from '../../ui';
import { CodeField } from './CodeField';

const FORM = {
  resolver: zodResolver(z.object({ code: signInCodeField })),
  defaultValues: { code: '' },
  // A code that is still being typed is not wrong yet.
  reValidateMode: 'onSubmit',
};

/** Takes the code that was sent over `channel`, which is `email` or `phone`. */
export function CodeForm({ channel, label, submitLabel, checkCode, sendCode, onChangeAddress }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const verify = useMutation({ mutationFn: checkCode });
  const resend = useMutation({ mutationFn: sendCode });
  const { control, handleSubmit, clearErrors, resetField, setError, setFocus } = useForm(FORM);

  const wording = { context: channel };
  const showError = (error) =>
    setError('code', { type: 'server', message: errorText(error, wording) });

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
      {resend.isSuccess && (
        <Notice tone="ok" icon="check-circle-outline">
          {t('signIn.resent')}
        </Notice>
      )}
      <FormField
        as={CodeField}
        control={control}
        name="code"
        label={label}
        hint={t('signIn.codeHint', { ...wording, minutes: SIGN_IN_CODE_DURATION / MINUTE })}
        explain={() => t('signIn.codeIncomplete', { digits })}
        onEdit={() => clearErrors()}
        onComplete={() => submit()}
      />
      <Button kind="main" loading={verify.isPending} onPress={submit}>
        {submitLabel}
      </Button>
      <View style={styles.otherWays}>
        <Button
          kind="text"
          loading={resend.isPending}
          onPress={() => resend.mutate(undefined, { onSuccess: startOver, onError: showError })}
        >
          {t('signIn.resend')}
        </Button>
        <Button kind="text" onPress={onChangeAddress}>
          {t('signIn.changeEmail', wording)}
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
