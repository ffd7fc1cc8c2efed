import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../src/components/form/SubmitButton';
import { useEditorForm } from '../../src/components/form/useEditorForm';
import { QueryScreen } from '../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../src/components/ui/Screen';
import { useOwnProfile, useUpdateProfile } from '../../src/features/members/api';
import { IdentityFields } from '../../src/features/members/components/IdentityFields';
import { createProfileValues, profileSchema } from '../../src/features/members/schema';
import { PhotoField } from '../../src/features/photos/components/PhotoField';

function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useEditorForm({
    draftName: 'profile',
    schema: profileSchema,
    record: profile,
    defaultValues: createProfileValues(profile),
    onSubmit: updateProfile.mutateAsync,
  });
  const submitLabel = t(profile.status === 'rejected' ? 'application.resubmit' : 'forms.save');
  return (
    <ScrollContent footer={<SubmitButton form={form} label={submitLabel} />}>
      <PhotoField control={form.control} />
      <IdentityFields control={form.control} />
    </ScrollContent>
  );
}

export default function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen overline={t('account.overline')} title={t('profile.edit')} query={useOwnProfile()}>
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}
