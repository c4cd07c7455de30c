import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { invalidateResources } from '../services/queryCache';
import { MEDIA_RESOURCES } from './useMedia';

/** A form holds an upload, `{ id, kind, file }`, until the server has stored the file, and then its id. */
export function isUpload(formValue) {
  return Boolean(formValue?.file);
}

/** Sends `upload` while the calling component is mounted, and then calls `onUploaded(mediaId)`. */
export function useUpload(upload, onUploaded) {
  const { mediaService, queryClient } = useServices();
  const [progress, setProgress] = useState(0);
  const [attemptCount, setAttemptCount] = useState(1);
  const { mutate, error, isPaused } = useMutation({
    mutationFn: (signal) => mediaService.uploadFile({ ...upload, signal, onProgress: setProgress }),
    onSuccess: () => invalidateResources(queryClient, MEDIA_RESOURCES),
    // Offline, the queued files wait for the connection, so that each does not need its own retry.
    networkMode: 'online',
    // Mutations with one scope run in sequence, so the server appends files in the order they were selected.
    scope: { id: `upload-${upload.kind}` },
  });
  const handleUploaded = useEffectEvent(() => onUploaded(upload.id));

  useEffect(() => {
    const abortController = new AbortController();
    mutate(abortController.signal, { onSuccess: () => handleUploaded() });
    return () => abortController.abort();
  }, [mutate, attemptCount]);

  function retryUpload() {
    setProgress(0);
    setAttemptCount(attemptCount + 1);
  }

  return { progress, isQueued: isPaused, error, retryUpload };
}
