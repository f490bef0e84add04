import { LIMITS, displayNameField } from '@battigia/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorText } from '../../locales';
import { useUpdateProfile } from '../../session';
import { Button, FormField } from '../../ui';

const resolver = zodResolver(z.object({ displayName: displayNameField }));

export function NameForm({ displayName = '', submitLabel, onSaved }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const update = useUpdateProfile();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { displayName } });

  const submit = handleSubmit((changes) =>
    update.mutate(changes, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { type: 'server', message: errorText(error) }),
    }),
  );

  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        explain={(rule) => t(`profile.nameErrors.${rule}`, { max: LIMITS.textLength })}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button kind="main" loading={update.isPending} onPress={submit}>
        {submitLabel}
      </Button>
    </>
  );
}
