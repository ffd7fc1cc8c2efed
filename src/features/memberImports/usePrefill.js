import { useApiMutation } from '../../api/hooks';
import { createProfileValues } from '../members/schema';

/** `requestPrefill` looks the typed name up in the member list and fills the form's empty fields. */
export function usePrefill(form) {
  const prefill = useApiMutation((api, name) => api.post('/me/prefill', { body: { name } }), {
    showsErrorToast: false,
    onSuccess({ match }) {
      if (!match) return;
      for (const [fieldName, value] of Object.entries(createProfileValues(match))) {
        if (value && !form.getValues(fieldName))
          form.setValue(fieldName, value, { shouldValidate: true });
      }
    },
  });
  const isPrefilled = Boolean(prefill.data?.match);

  function requestPrefill() {
    const name = form.getValues('name').trim();
    // The server allows five attempts, so a name is tried once.
    if (name && name !== prefill.variables && !isPrefilled) prefill.mutate(name);
  }
  return { isPrefilled, requestPrefill };
}
