import { displayNameField } from '@battigia/rules';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateProfile } from '../../session';
import { useSendForm } from '../../ui';
import { Doorway } from './Doorway';

const schema = z.object({ displayName: displayNameField });

export function NamePage() {
  const { t } = useTranslation();
  const { mutateAsync: send } = useUpdateProfile();
  const form = useSendForm({ schema, initialValues: { displayName: '' }, send });
  return (
    <Doorway
      title={t('signIn.askName')}
      intro={t('signIn.whyName')}
      form={form}
      submitLabel={t('signIn.continue')}
    >
      <TextInput
        autoFocus
        autoComplete="name"
        label={t('signIn.name')}
        {...form.getInputProps('displayName')}
      />
    </Doorway>
  );
}
