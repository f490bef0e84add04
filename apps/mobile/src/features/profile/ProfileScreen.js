import { useTranslation } from 'react-i18next';
import { useProfile } from '../../session';
import { BackHeader, QueryView, Screen } from '../../ui';
import { NotificationSetting } from '../notifications/NotificationSetting';
import { AccountCard } from './AccountCard';
import { ProfileBanner } from './ProfileBanner';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<BackHeader title={t('profile.title')} />}>
      <QueryView query={useProfile()}>
        {(profile) => (
          <>
            <ProfileBanner name={profile.displayName} />
            <AccountCard profile={profile} />
            <NotificationSetting profile={profile} />
          </>
        )}
      </QueryView>
      <SignOutButton kind="outline" icon="logout" />
    </Screen>
  );
}
