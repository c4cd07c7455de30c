import { useMutation } from '@tanstack/react-query';
import { useToast } from './useToast';

/**
 * `selectFiles(picker)` runs a function from services/filePickers. It calls `onPick` with the accepted files,
 * if any, and shows why a file was refused.
 */
export function useFileSelection(onPick) {
  const { showError } = useToast();

  function handleResults(results) {
    const files = results.flatMap((result) => result.file ?? []);
    const failedResult = results.find((result) => result.error);
    if (failedResult) {
      showError(failedResult.error);
    }
    if (files.length > 0) {
      onPick(files);
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (picker) => picker(),
    // Unlike a callback passed to `mutate`, this sees the latest `onPick`, which changes as uploads finish.
    onSuccess: handleResults,
    onError: () => showError({ code: 'picker_failed' }),
  });
  return { selectFiles: mutate, isPending };
}
