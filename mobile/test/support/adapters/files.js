import { File } from 'node:buffer';

/** A test file's `uri` is a base64 data URL, so nothing is read from or written to disk. */
export function createFiles() {
  return {
    createUploadPart: jest.fn(async ({ uri, name, mimeType }) => {
      const [, base64] = uri.split(',');
      return new File([Buffer.from(base64, 'base64')], name, { type: mimeType });
    }),
    copyToDocuments: jest.fn(async (uri) => uri),
    resolveDocumentUri: jest.fn((storedUri) => storedUri),
    deleteFile: jest.fn(async () => {}),
    deleteAccountFiles: jest.fn(async () => {}),
    shareRemoteFile: jest.fn(async () => {}),
  };
}
