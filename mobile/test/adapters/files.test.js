import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { files } from '../../src/adapters/files';
import { createServices } from '../../src/services/createServices';
import { createTestAdapters } from '../support/testAdapters';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write('contents');
  return file;
}

test('createUploadPart returns the shape that React Native uploads from disk', async () => {
  const part = await files.createUploadPart({
    uri: 'file:///fade.jpg',
    name: 'fade.jpg',
    mimeType: 'image/jpeg',
  });

  expect(part).toEqual({ uri: 'file:///fade.jpg', name: 'fade.jpg', type: 'image/jpeg' });
});

test('copyToDocuments makes a copy that outlives the cached file', async () => {
  const cachedFile = writeCacheFile('ImageManipulator/fade.jpg');

  const uri = await files.copyToDocuments(cachedFile.uri);

  cachedFile.delete();
  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).text()).toBe('contents');
});

test('resolveDocumentUri finds a copy after the document directory moves', async () => {
  const uri = await files.copyToDocuments(writeCacheFile('fade.jpg').uri);
  const storedUri = `file:///previous-container/PendingUploads/${new File(uri).name}`;

  expect(files.resolveDocumentUri(storedUri)).toBe(uri);
});

test('deleteFile accepts a file that is already deleted', async () => {
  const file = writeCacheFile('fade.jpg');

  await files.deleteFile(file.uri);
  await files.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

describe('shareRemoteFile', () => {
  const REMOTE_FILE = {
    url: 'https://chairwell.test/me/export',
    headers: { Authorization: 'Bearer token' },
    fileName: 'export.zip',
    mimeType: 'application/zip',
  };

  test('downloads with the headers', async () => {
    const downloadFile = jest.spyOn(File, 'downloadFileAsync');

    await files.shareRemoteFile(REMOTE_FILE);

    const { url, headers } = REMOTE_FILE;
    expect(downloadFile).toHaveBeenCalledWith(url, expect.any(File), expect.objectContaining({ headers }));
  });

  test('overwrites an earlier download', async () => {
    const earlierFile = writeCacheFile('Exports/export.zip');

    await files.shareRemoteFile(REMOTE_FILE);

    expect(await earlierFile.text()).toContain(REMOTE_FILE.url);
  });

  test('shares the downloaded file', async () => {
    shareAsync.mockClear();

    await files.shareRemoteFile(REMOTE_FILE);

    const { uri } = new File(Paths.cache, 'Exports/export.zip');
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/zip' });
  });
});

describe('ending the session', () => {
  function endSession() {
    const adapters = { ...createTestAdapters(), files };
    return createServices({ adapters, apiUrl: 'https://chairwell.test' }).sessionService.endSession();
  }

  test.each([
    ['0beec7b5.pdf', false],
    ['DocumentPicker/resume.pdf', false],
    ['ImagePicker/fade.jpg', false],
    ['tiles/0.png', true],
  ])('the cache file %s remains: %s', async (path, isExpectedToRemain) => {
    const file = writeCacheFile(path);

    await endSession();

    expect(file.exists).toBe(isExpectedToRemain);
  });

  test('the photos of queued messages are deleted', async () => {
    const uri = await files.copyToDocuments(writeCacheFile('fade.jpg').uri);

    await endSession();

    expect(new File(uri).exists).toBe(false);
  });

  test.each(['clearMemoryCache', 'clearDiskCache'])('Image.%s is called', async (methodName) => {
    const clearCache = jest.spyOn(Image, methodName).mockClear();

    await endSession();

    expect(clearCache).toHaveBeenCalled();
  });
});
