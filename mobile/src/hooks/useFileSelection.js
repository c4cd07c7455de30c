import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from './useToast';

/**
 * `selectFiles(picker)` runs a function from services/filePickers. It calls `onPick` with the accepted files,
 * if any, and shows why a file was refused. Unmounting discards a selection that is still being prepared.
 */
export function useFileSelection(onPick) {
  const { showError } = useToast();
  const { mutate, data, isPending } = useMutation({
    mutationFn: (picker) => picker(),
    onError: () => showError({ code: 'picker_failed' }),
  });

  // An effect event sees the latest `onPick`, which changes as uploads finish.
  const handleResults = useEffectEvent((results) => {
    const files = results.flatMap((result) => result.file ?? []);
    const failedResult = results.find((result) => result.error);
    if (failedResult) {
      showError(failedResult.error);
    }
    if (files.length > 0) {
      onPick(files);
    }
  });

  useEffect(() => {
    if (data) {
      handleResults(data);
    }
  }, [data]);

  return { selectFiles: mutate, isPending };
}
