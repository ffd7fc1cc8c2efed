import * as z from 'zod';

import { createTextSchema } from '../../lib/fieldSchemas';
import { ModalSheet } from '../ui/ModalSheet';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';
import { useValidatedForm } from './useValidatedForm';

/** Asks for one text, such as a reason. The sheet closes once `onSubmit(text)` has resolved. */
export function TextPromptSheet({
  title,
  label,
  hint,
  limits,
  submitLabel,
  submitTone,
  onSubmit,
  onClose,
}) {
  const form = useValidatedForm({
    schema: z.object({ text: createTextSchema(limits) }),
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await onSubmit(text);
      onClose();
    },
  });
  return (
    <ModalSheet isFullHeight title={title} onClose={onClose}>
      <TextField
        multiline
        control={form.control}
        name="text"
        label={label}
        hint={hint}
        lengthLimit={limits.maxLength}
      />
      <SubmitButton form={form} label={submitLabel} tone={submitTone} />
    </ModalSheet>
  );
}
