import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { CheckboxField } from '../../../../../src/components/form/CheckboxField';
import { SubmitButton } from '../../../../../src/components/form/SubmitButton';
import { PhoneField } from '../../../../../src/components/form/TextField';
import { useEditorForm } from '../../../../../src/components/form/useEditorForm';
import { QueryScreen } from '../../../../../src/components/ui/QueryScreen';
import { ScrollContent } from '../../../../../src/components/ui/Screen';
import { flattenPlace } from '../../../../../src/features/gazetteer/places';
import { IdentityFields } from '../../../../../src/features/members/components/IdentityFields';
import { createProfileValues, identityShape } from '../../../../../src/features/members/schema';
import { useMemberProfile, useUpdateMember } from '../../../../../src/features/moderation/api';
import { mobilePhoneSchema } from '../../../../../src/lib/fieldSchemas';

const correctionSchema = z
  .object({ ...identityShape, phone: mobilePhoneSchema, shouldRemovePhoto: z.boolean() })
  .transform(flattenPlace);

function CorrectionForm({ profile }) {
  const { t } = useTranslation();
  const updateMember = useUpdateMember(profile.id);
  const form = useEditorForm({
    // No draftName, so that another member's hidden fields are not stored on the phone.
    schema: correctionSchema,
    defaultValues: {
      ...createProfileValues(profile),
      phone: profile.phone,
      shouldRemovePhoto: false,
    },
    onSubmit: ({ shouldRemovePhoto, ...body }) =>
      updateMember.mutateAsync({ ...body, ...(shouldRemovePhoto && { photoUrl: null }) }),
  });
  const { control } = form;
  return (
    <ScrollContent footer={<SubmitButton form={form} />}>
      <IdentityFields control={control} />
      <PhoneField
        control={control}
        name="phone"
        label={t('auth.mobileNumber')}
        hint={t('admin.phoneHint')}
      />
      {profile.photoUrl && (
        <CheckboxField control={control} name="shouldRemovePhoto" label={t('photos.remove')} />
      )}
    </ScrollContent>
  );
}

export default function MemberCorrectionScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      overline={t('admin.title')}
      title={t('admin.correct')}
      query={useMemberProfile(useLocalSearchParams().memberId)}
    >
      {(profile) => <CorrectionForm profile={profile} />}
    </QueryScreen>
  );
}
