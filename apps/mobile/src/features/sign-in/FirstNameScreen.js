import { useTranslation } from 'react-i18next';
import { NameForm } from '../profile/NameForm';
import { SignOutButton } from '../profile/SignOutButton';
import { StepHeading, WelcomeFrame } from './WelcomeFrame';

export function FirstNameScreen() {
  const { t } = useTranslation();
  return (
    <WelcomeFrame>
      <StepHeading title={t('signIn.askName')}>{t('signIn.welcome')}</StepHeading>
      <NameForm submitLabel={t('signIn.continue')} />
      <SignOutButton kind="text" />
    </WelcomeFrame>
  );
}
