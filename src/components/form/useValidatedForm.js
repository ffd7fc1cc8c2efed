import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError } from '../../api/errors';

// Request fields that a form holds under another name.
const FORM_FIELD_NAMES = { photoUrl: 'photo', city: 'place', state: 'place' };

/**
 * Returns a react-hook-form object with `submitForm`, which validates, ignores a second press and
 * shows the server's field errors under their fields. `onSubmit` receives the parsed values.
 */
export function useValidatedForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      form.setError('root', { message: error.code });
      for (const [name, code] of Object.entries(error.body.fieldErrors ?? {})) {
        form.setError(FORM_FIELD_NAMES[name] ?? name, { message: code }, { shouldFocus: true });
      }
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submitForm };
}
