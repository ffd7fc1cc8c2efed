import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '../../api/SessionProvider';

/** @returns {Promise<import('../../api/schema').components['schemas']['UploadedPhoto']>} */
export function uploadPhoto(api, uri, options) {
  return api.uploadFile('/media', { uri, mimeType: 'image/jpeg' }, options);
}

/** Uploads the form value `photo` while it has a `uri` and no `url`. */
export function usePhotoUpload(photo, onUploaded) {
  const { api } = useSession();
  const [attemptCount, setAttemptCount] = useState(0);
  const [status, setStatus] = useState({});
  const pendingUri = photo?.url ? undefined : photo?.uri;
  const handleUploaded = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!pendingUri) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const updateStatus = (nextStatus) => !signal.aborted && setStatus(nextStatus);
    uploadPhoto(api, pendingUri, {
      signal,
      onProgress: (progress) => updateStatus({ progress }),
    }).then(
      ({ url }) => !signal.aborted && handleUploaded({ uri: pendingUri, url }),
      (error) => updateStatus({ error }),
    );
    return () => {
      controller.abort();
      setStatus({});
    };
  }, [api, attemptCount, pendingUri]);

  return {
    isUploading: Boolean(pendingUri) && !status.error,
    progress: status.progress ?? 0,
    error: status.error,
    retryUpload: () => setAttemptCount(attemptCount + 1),
  };
}
