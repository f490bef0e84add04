import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../session';

/** The server writes e-mails in the profile's language, so keep that the same as the app's. */
export function useMailLanguage(profile) {
  const { language } = useTranslation().i18n;
  const { mutate: updateProfile } = useUpdateProfile();
  const mailLanguage = profile?.language;

  useEffect(() => {
    if (mailLanguage && mailLanguage !== language) updateProfile({ language });
  }, [mailLanguage, language, updateProfile]);
}
