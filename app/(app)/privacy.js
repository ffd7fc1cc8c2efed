import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../src/components/ui/Screen';
import { useOwnProfile, useUpdateProfile } from '../../src/features/members/api';
import { PrivacyChoices } from '../../src/features/members/components/PrivacyChoices';
import { PrivacyPreview } from '../../src/features/members/components/PrivacyPreview';
import { mergePreferences } from '../../src/features/members/schema';

function PrivacySettings({ profile }) {
  const updateProfile = useUpdateProfile();
  // Unsaved updates are shown at once, and disappear again if they fail.
  const [pendingUpdates, setPendingUpdates] = useState([]);
  const preferences = pendingUpdates.reduce(mergePreferences, profile);

  async function saveUpdate(update) {
    setPendingUpdates((updates) => [...updates, update]);
    await Promise.allSettled([updateProfile.mutateAsync(update)]);
    setPendingUpdates((updates) => updates.filter((otherUpdate) => otherUpdate !== update));
  }

  return (
    <ScrollContent>
      <PrivacyPreview profile={profile} privacy={preferences.privacy} />
      <PrivacyChoices requiresNetwork preferences={preferences} onChange={saveUpdate} />
    </ScrollContent>
  );
}

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      overline={t('privacy.overline')}
      title={t('privacy.title')}
      query={useOwnProfile()}
    >
      {(profile) => <PrivacySettings profile={profile} />}
    </QueryScreen>
  );
}
