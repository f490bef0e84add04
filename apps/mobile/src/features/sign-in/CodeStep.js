import { SIGN_IN_CODE_LENGTH as digits } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../platform/useBackButton';
import { useApi, useSession } from '../../session';
import { Text } from '../../ui';
import { unbroken } from '../profile/formatPhone';
import { CodeForm } from './CodeForm';
import { StepHeading } from './WelcomeFrame';

export function CodeStep({ channel, address, onChangeAddress }) {
  const { t } = useTranslation();
  const { accounts } = useApi();
  const { signIn } = useSession();
  const to = { [channel]: address };

  useBackButton(onChangeAddress);

  return (
    <>
      <StepHeading title={t('signIn.checkMail', { context: channel })}>
        {t('signIn.codeSentTo', { context: channel, digits })}{' '}
        <Text variant="strong">{unbroken(address)}</Text>
      </StepHeading>
      <CodeForm
        channel={channel}
        label={t('signIn.code')}
        submitLabel={t('signIn.title')}
        checkCode={(code) => accounts.verifyCode(to, code).then(signIn)}
        sendCode={() => accounts.requestCode(to)}
        onChangeAddress={onChangeAddress}
      />
    </>
  );
}
