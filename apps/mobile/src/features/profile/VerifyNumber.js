import { SIGN_IN_CODE_LENGTH as digits } from '@battigia/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useProfileChange } from '../../session';
import { Text } from '../../ui';
import { AddressForm } from '../sign-in/AddressForm';
import { CodeForm } from '../sign-in/CodeForm';
import { StepHeading } from '../sign-in/WelcomeFrame';
import { unbroken } from './formatPhone';

export function VerifyNumber({ onVerified }) {
  const { t } = useTranslation();
  const { accounts } = useApi();
  const link = useProfileChange(accounts.linkPhone, onVerified);
  const [{ phone, codeSent }, setProgress] = useState({ phone: '', codeSent: false });

  if (codeSent) {
    return (
      <>
        <StepHeading title={t('signIn.checkMail', { context: 'phone' })}>
          {t('signIn.codeSentTo', { digits })} <Text variant="strong">{unbroken(phone)}</Text>
        </StepHeading>
        <CodeForm
          channel="phone"
          label={t('profile.phone.code')}
          submitLabel={t('profile.phone.verify')}
          checkCode={(code) => link.mutateAsync({ phone, code })}
          sendCode={() => accounts.requestPhoneCode(phone)}
          onChangeAddress={() => setProgress({ phone, codeSent: false })}
        />
      </>
    );
  }
  return (
    <>
      <StepHeading title={t('profile.phone.headline')}>{t('profile.phone.why')}</StepHeading>
      <AddressForm
        autoFocus
        channel="phone"
        address={phone}
        hint={t('profile.phone.abroad')}
        sendCode={accounts.requestPhoneCode}
        onSent={(to) => setProgress({ phone: to, codeSent: true })}
      />
    </>
  );
}
