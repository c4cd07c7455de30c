import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { factories } from './backend';

const mockTakePicture = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('./fakeImageManipulator'));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');

  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return null;
  }

  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

// The test files adapter reads a file's contents from its URI.
function buildDataUrl(contents) {
  return `data:;base64,${contents.toString('base64')}`;
}

async function createPhotoAsset({ name = 'photo.jpg', contents, fileSize } = {}) {
  const bytes = contents ?? (await factories.createImage().jpeg().toBuffer());
  return {
    uri: buildDataUrl(bytes),
    fileName: name,
    fileSize: fileSize ?? bytes.length,
    mimeType: 'image/jpeg',
  };
}

/** Makes the photo library return `photos`, each `{ name?, contents?, fileSize? }`. */
export async function mockPhotoSelection(photos = [{}]) {
  launchImageLibraryAsync.mockResolvedValue({ assets: await Promise.all(photos.map(createPhotoAsset)) });
}

export async function mockPdfSelection({ name = 'resume.pdf', contents, size } = {}) {
  const bytes = contents ?? (await factories.createPdf());
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: buildDataUrl(bytes), name, size: size ?? bytes.length }],
  });
}

export async function mockCamera({ isGranted = true } = {}) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: isGranted });
  mockTakePicture.mockResolvedValue({ uri: (await createPhotoAsset()).uri });
}
