import { useState } from 'react';

import { ApiError } from '../../api/errors';
import { useApiMutation, usePagedQuery } from '../../api/hooks';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** @returns {{data?: Schemas['ImportedMemberItem'][]}} */
export function useImportedMembers(query) {
  return usePagedQuery('/admin/imported-members', { query });
}

export function useDeleteImportedMember() {
  return useApiMutation(
    (api, rowId) =>
      api.delete('/admin/imported-members/{row_id}', { pathParams: { row_id: rowId } }),
    { invalidatedPaths: ['/admin'] },
  );
}

export function useShareImportTemplate() {
  return useApiMutation((api) =>
    api.shareFile('/admin/member-imports/template', 'member-list-template.xlsx'),
  );
}

export function useShareImportedList() {
  return useApiMutation((api) =>
    api.shareFile('/admin/imported-members/export', 'member-list.xlsx'),
  );
}

/** @returns {{data?: Schemas['ImportResult'], progress: number}} */
export function useImportFile({ isDryRun }) {
  const [progress, setProgress] = useState(0);
  const mutation = useApiMutation(
    (api, file) => {
      // Checked here too, so that a weak connection does not first carry the whole file.
      if (file.size > MAX_FILE_BYTES) throw new ApiError(413, { code: 'import_too_large' });
      setProgress(0);
      return api.uploadFile(`/admin/member-imports?dryRun=${isDryRun}`, file, {
        onProgress: setProgress,
      });
    },
    { invalidatedPaths: isDryRun ? [] : ['/admin'], showsErrorToast: false },
  );
  return { ...mutation, progress };
}

export function useApproveMatchedApplicants() {
  return useApiMutation((api) => api.post('/admin/applicants/approve-matched'), {
    invalidatedPaths: ['/admin', '/members'],
  });
}
