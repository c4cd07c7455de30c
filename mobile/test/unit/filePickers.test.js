import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { pickLibraryPhotos, pickPdf } from '../../src/services/filePickers';
import { compressImage } from '../../src/services/imageCompression';
import { createManipulatorContext, ImageManipulator } from '../support/fakeImageManipulator';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('../support/fakeImageManipulator'));

const PHOTO_ASSET = {
  uri: 'file:///cache/fade.heic',
  fileName: 'fade.heic',
  fileSize: 2_000_000,
  mimeType: 'image/heic',
};

test.each([
  [{ width: 4032, height: 3024 }, { width: 2048 }],
  [{ width: 3024, height: 4032 }, { height: 2048 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])('compressImage resizes %j to %j', async (size, expectedSize) => {
  const context = createManipulatorContext(PHOTO_ASSET.uri, size);
  ImageManipulator.manipulate.mockReturnValueOnce(context);

  await compressImage(PHOTO_ASSET);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test.each([
  ['image/heic', 'image/jpeg'],
  ['image/png', Platform.select({ android: 'image/png', ios: 'image/jpeg' })],
])('compressImage encodes %s as %s', async (mimeType, expectedMimeType) => {
  expect(await compressImage({ ...PHOTO_ASSET, mimeType })).toMatchObject({ mimeType: expectedMimeType });
});

describe.each([
  ['pickLibraryPhotos', () => pickLibraryPhotos(5), launchImageLibraryAsync],
  ['pickPdf', pickPdf, getDocumentAsync],
])('%s', (functionName, pickFiles, launchPicker) => {
  test('a cancelled selection has no results', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFiles()).toEqual([]);
  });

  test('a file without a reported size is accepted', async () => {
    launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///cache/1' }] });

    expect(await pickFiles()).toMatchObject([{ file: { uri: 'file:///cache/1' } }]);
  });
});

test('photos beyond maxCount are refused', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [PHOTO_ASSET, PHOTO_ASSET] });

  expect(await pickLibraryPhotos(1)).toMatchObject([
    { file: {} },
    { error: { code: 'selection_too_large' } },
  ]);
});

test('a photo that cannot be decoded does not fail the rest of the selection', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [PHOTO_ASSET, PHOTO_ASSET] });
  ImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error('decode failed')),
  });

  expect(await pickLibraryPhotos(2)).toMatchObject([{ error: { code: 'file_damaged' } }, { file: {} }]);
});

test('a PDF over 15 MB is refused', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/resume.pdf', size: 15 * 1_048_576 + 1 }],
  });

  expect(await pickPdf()).toMatchObject([{ error: { code: 'pdf_too_large', details: { limit: 15 } } }]);
});
