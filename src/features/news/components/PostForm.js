import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import constraints from '../../../api/constraints.json';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useEditorForm } from '../../../components/form/useEditorForm';
import { Section } from '../../../components/ui/Card';
import { translateOptions } from '../../../components/ui/Chip';
import { ScrollContent } from '../../../components/ui/Screen';
import { PhotoField } from '../../photos/components/PhotoField';
import { useSavePost } from '../api';
import { createPostValues, POST_LIMITS, postSchema } from '../schema';

export function PostTextFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('news.fields.title')}
        lengthLimit={POST_LIMITS.title.maxLength}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t('news.fields.body')}
        lengthLimit={POST_LIMITS.body.maxLength}
      />
    </>
  );
}

export function PostForm({ post }) {
  const { t } = useTranslation();
  const savePost = useSavePost(post?.id);
  const form = useEditorForm({
    draftName: `post:${post?.id}`,
    schema: postSchema,
    record: post,
    defaultValues: createPostValues(post),
    successMessage: post ? undefined : t('news.published'),
    onSubmit: savePost.mutateAsync,
  });
  const { control } = form;
  const eventStart = useWatch({ control, name: 'eventStart' });
  return (
    <ScrollContent
      footer={<SubmitButton form={form} label={post ? undefined : t('forms.publish')} />}
    >
      <PostTextFields control={control} />
      <ChoiceField
        control={control}
        name="category"
        label={t('news.fields.category')}
        options={translateOptions(constraints.enums.PostCategory, 'news.categories')}
      />
      <Section title={t('news.eventSection')}>
        <DateTimeField
          isOptional
          control={control}
          name="eventStart"
          label={t('news.fields.eventStart')}
        />
        {eventStart && (
          <DateTimeField
            isOptional
            control={control}
            name="eventEnd"
            label={t('news.fields.eventEnd')}
            earliestTime={eventStart}
          />
        )}
        <TextField control={control} name="venue" label={t('news.fields.venue')} />
      </Section>
      <PhotoField control={control} />
    </ScrollContent>
  );
}
