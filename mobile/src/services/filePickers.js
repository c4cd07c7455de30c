import { findSizeViolation, PDF_MIME_TYPE } from '@chairwell/common/mediaRules.js';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { compressImage } from './imageCompression';

// Each exported function resolves with one result per selected file: `{ file: { uri, name, mimeType } }`, or
// `{ error: { code, details? } }`. A cancelled selection has no results.

const DEFAULT_PHOTO_NAME = 'photo.jpg';

async function compressAsset(asset) {
  try {
    return { file: { ...(await compressImage(asset)), name: asset.fileName ?? DEFAULT_PHOTO_NAME } };
  } catch (cause) {
    return { error: { code: 'file_damaged', cause } };
  }
}

/** The system photo picker runs outside the app, so it needs no permission on either platform. */
export async function pickLibraryPhotos(maxCount) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // These two return the original file, whose size the limit applies to.
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
  const results = [];
  for (const [index, asset] of (assets ?? []).entries()) {
    // Some content providers report no size. The server then checks the compressed file.
    const error =
      index < maxCount ? findSizeViolation('image', asset.fileSize ?? 0) : { code: 'selection_too_large' };
    results.push(error ? { error } : await compressAsset(asset));
  }
  return results;
}

export async function prepareCapturedPhoto(picture) {
  return [await compressAsset(picture)];
}

export async function pickPdf() {
  const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE });
  return (assets ?? []).map(({ uri, name, size }) => {
    const error = findSizeViolation('pdf', size ?? 0);
    return error ? { error } : { file: { uri, name, mimeType: PDF_MIME_TYPE } };
  });
}
