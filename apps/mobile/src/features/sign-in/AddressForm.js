import { emailField, phoneField } from '@battigia/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorText } from '../../locales';
import { Button, FormField } from '../../ui';

const CHANNELS = {
  email: { field: emailField, icon: 'email-outline', keypad: 'email' },
  phone: { field: phoneField, icon: 'cellphone', keypad: 'tel' },
};

/** Asks where a code should go. `channel` is `email` or `phone`. */
export function AddressForm({ channel, address, hint, autoFocus, sendCode, onSent }) {
  const { field, icon, keypad } = CHANNELS[channel];
  const { t } = useTranslation();
  const errorText = useErrorText();
  const request = useMutation({ mutationFn: sendCode });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ address: field })),
    defaultValues: { address },
  });

  // Only the server can tell whether a number is a mobile's.
  const invalid = t(`signIn.${channel}Invalid`);
  const explain = (error) =>
    error.code === 'bad_request' ? invalid : errorText(error, { context: channel });

  const submit = handleSubmit((form) => {
    if (request.isPending) return;
    request.mutate(form.address, {
      onSuccess: () => onSent(form.address),
      onError: (error) => setError('address', { type: 'server', message: explain(error) }),
    });
  });

  return (
    <>
      <FormField
        control={control}
        name="address"
        label={t(`signIn.${channel}`)}
        hint={hint}
        explain={() => invalid}
        icon={icon}
        placeholder={t(`signIn.${channel}Example`)}
        inputMode={keypad}
        autoComplete={keypad}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button kind="main" loading={request.isPending} onPress={submit}>
        {t('signIn.sendCode')}
      </Button>
    </>
  );
}
