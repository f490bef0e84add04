import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../connection';
import { useProfile } from '../../session';
import { BackHeader, QueryView, Screen, useLowToasts } from '../../ui';
import { NotificationSetting } from '../notifications/NotificationSetting';
import { AccountCard } from './AccountCard';
import { LanguageRow } from './LanguageRow';
import { AboutSection, OfficeSection } from './LinkSections';
import { PrivacySection } from './PrivacySection';
import { ProfileBanner } from './ProfileBanner';
import { Section } from './Section';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen() {
  const { t } = useTranslation();
  useLowToasts();
  return (
    <Screen
      scroll
      header={
        <>
          <BackHeader title={t('profile.title')} />
          <OfflineBanner />
        </>
      }
    >
      <QueryView query={useProfile()}>
        {(profile) => (
          <>
            <ProfileBanner name={profile.displayName} />
            <AccountCard profile={profile} />
            <Section title={t('profile.sections.preferences')}>
              <LanguageRow />
              <NotificationSetting profile={profile} />
            </Section>
            <OfficeSection profile={profile} />
            <PrivacySection />
            <AboutSection />
          </>
        )}
      </QueryView>
      <SignOutButton kind="outline" icon="logout" />
    </Screen>
  );
}
