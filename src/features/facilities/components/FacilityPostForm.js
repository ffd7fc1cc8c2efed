import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useEditorForm } from '../../../components/form/useEditorForm';
import { translateOptions } from '../../../components/ui/Chip';
import { ScrollContent } from '../../../components/ui/Screen';
import { PostTextFields } from '../../news/components/PostForm';
import { useSaveFacilityPost } from '../api';
import { facilityPostSchema } from '../schema';

export function FacilityPostForm({ facilityId, post }) {
  const { t } = useTranslation();
  const savePost = useSaveFacilityPost(facilityId, post?.id);
  const form = useEditorForm({
    draftName: `facilityPost:${facilityId}:${post?.id}`,
    schema: facilityPostSchema,
    defaultValues: {
      clientId: randomUUID(),
      kind: 'event',
      title: '',
      body: '',
      eventDate: null,
      ...post,
    },
    onSubmit: savePost.mutateAsync,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  return (
    <ScrollContent
      footer={<SubmitButton form={form} label={post ? undefined : t('forms.publish')} />}
    >
      <ChoiceField
        control={control}
        name="kind"
        options={translateOptions(constraints.enums.FacilityPostKind, 'facilities.postKinds')}
      />
      <PostTextFields control={control} />
      {kind === 'event' && (
        <DateTimeField control={control} name="eventDate" label={t('news.fields.eventStart')} />
      )}
    </ScrollContent>
  );
}
