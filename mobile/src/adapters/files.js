import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const UPLOAD_DIRECTORY_NAME = 'PendingUploads';
const EXPORT_DIRECTORY_NAME = 'Exports';
// All but the first are where the Expo modules copy picked, captured and compressed files.
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];
// react-native-pdf downloads to the root of the cache directory.
const CACHED_PDF_PATTERN = /\.pdf(\.tmp)?$/;

function ensureDirectory(parentDirectory, name) {
  const directory = new Directory(parentDirectory, name);
  directory.create({ idempotent: true });
  return directory;
}

function deleteEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

export const files = {
  /** React Native's networking reads a part of this shape from disk. */
  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),

  /** Copies `uri` out of the cache, which the system may empty at any time. Returns the copy's URI. */
  async copyToDocuments(uri) {
    const source = new File(uri);
    const directory = ensureDirectory(Paths.document, UPLOAD_DIRECTORY_NAME);
    const destination = new File(directory, `${randomUUID()}${source.extension}`);
    await source.copy(destination);
    return destination.uri;
  },

  /** Returns the current URI of a `copyToDocuments` copy. An iOS app update moves the document directory. */
  resolveDocumentUri: (storedUri) =>
    new File(Paths.document, UPLOAD_DIRECTORY_NAME, Paths.basename(storedUri)).uri,

  deleteFile: async (uri) => deleteEntry(new File(uri)),

  async deleteAccountFiles() {
    const cacheEntries = Paths.cache
      .list()
      .filter(({ name }) => CACHE_DIRECTORY_NAMES.includes(name) || CACHED_PDF_PATTERN.test(name));
    [...cacheEntries, new Directory(Paths.document, UPLOAD_DIRECTORY_NAME)].forEach(deleteEntry);
  },

  async shareRemoteFile({ url, headers, fileName, mimeType }) {
    const file = new File(ensureDirectory(Paths.cache, EXPORT_DIRECTORY_NAME), fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};
