import { millisecondsInMinute } from 'date-fns/constants';
import { Image } from 'expo-image';

// Allows a 15 MB PDF on a connection of about 0.5 Mbit/s.
const UPLOAD_TIMEOUT_MS = 5 * millisecondsInMinute;

export function createMediaService({ adapters, api, sessionService }) {
  // Images and PDFs are cached by URL, so the next account could otherwise open them without a request.
  sessionService.registerAccountData({
    // A file that cannot be deleted must not prevent signing in or out.
    clear: () =>
      Promise.allSettled([
        Image.clearMemoryCache(),
        Image.clearDiskCache(),
        adapters.files.deleteAccountFiles(),
      ]),
  });

  /** Resolves with the MediaItem. `onProgress` receives a fraction from 0 to 1. Repeating `id` makes no copy. */
  async function uploadFile({ id, kind, file, signal, onProgress }) {
    const form = new FormData();
    form.append('id', id);
    form.append('kind', kind);
    // React Native percent-encodes the name in the file part.
    form.append('fileName', file.name);
    form.append('file', await adapters.files.createUploadPart(file));
    return api.post('/media', form, {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    });
  }

  return { uploadFile };
}
