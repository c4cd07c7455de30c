import { JPEG_MIME_TYPE, MAX_IMAGE_DIMENSION } from '@chairwell/common/mediaRules.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

const JPEG_QUALITY = 0.85;
const JPEG_OUTPUT = { format: SaveFormat.JPEG, mimeType: JPEG_MIME_TYPE };
const PNG_OUTPUT = { format: SaveFormat.PNG, mimeType: 'image/png' };

/**
 * In a JPEG, iOS makes transparent pixels white, and Android black, which hides line art. iOS may encode a PNG
 * with 16 bits per channel, which can exceed the size limit that the original met.
 */
function selectOutput(mimeType) {
  return mimeType === PNG_OUTPUT.mimeType && Platform.OS !== 'ios' ? PNG_OUTPUT : JPEG_OUTPUT;
}

/** Scales the image down to the server's display size. Returns the `{ uri, mimeType }` of the copy. */
export async function compressImage({ uri, mimeType }) {
  const output = selectOutput(mimeType);
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const longerSide = original.width > original.height ? 'width' : 'height';
  const resized = await context
    .resize({ [longerSide]: Math.min(original[longerSide], MAX_IMAGE_DIMENSION) })
    .renderAsync();
  const result = await resized.saveAsync({ format: output.format, compress: JPEG_QUALITY });
  // Each holds a native bitmap, and the garbage collector is too slow for a selection of 30 photos.
  [context, original, resized].forEach((sharedObject) => sharedObject.release());
  return { uri: result.uri, mimeType: output.mimeType };
}
