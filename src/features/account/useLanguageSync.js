import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useOwnProfile, useUpdateProfile } from '../members/api';

/** Tells the server the interface language, in which it writes SMS and notifications. */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const profileLanguage = useOwnProfile().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile({
    showsErrorToast: false,
    invalidatedPaths: [],
  });
  useEffect(() => {
    if (isOnline && profileLanguage && profileLanguage !== language) updateProfile({ language });
  }, [isOnline, language, profileLanguage, updateProfile]);
}
