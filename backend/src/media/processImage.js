import { MAX_IMAGE_PIXELS } from '@chairwell/common/limits.js';
import { JPEG_MIME_TYPE, MAX_IMAGE_DIMENSION } from '@chairwell/common/mediaRules.js';
import sharp from 'sharp';
import { ApiError } from '../utils/apiError.js';
import { runDecoder } from './decoderPool.js';
import { throwDamagedFileError } from './fileErrors.js';

export const THUMBNAIL_DIMENSION = 512;
export const JPEG_QUALITY = 82;
const PIXELS_PER_MEGAPIXEL = 1_000_000;

// No upload is decoded twice, so the operation cache would only retain memory and file descriptors.
sharp.cache(false);

// sharp converts to sRGB and drops all metadata by default.
function renderJpeg(input, maxDimension) {
  // The default, "warning", rejects valid photos from some phones.
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

async function renderDisplayImage(filePath, { format, icc }) {
  // sharp's prebuilt binaries read HEIC metadata, but have no HEVC decoder.
  const input =
    format === 'heif' ? await runDecoder('heicWorker.js', { filePath, iccProfile: icc }) : filePath;
  return renderJpeg(input, MAX_IMAGE_DIMENSION);
}

function assertPixelCount({ width, height }) {
  if (width * height > MAX_IMAGE_PIXELS) {
    const limit = MAX_IMAGE_PIXELS / PIXELS_PER_MEGAPIXEL;
    const message = `image of ${width} x ${height} pixels exceeds the limit of ${limit} megapixels`;
    throw new ApiError(413, 'image_resolution_too_high', message, { details: { limit } });
  }
}

/** Renders the image as upright sRGB JPEGs without metadata. */
export async function processImage(filePath) {
  const metadata = await sharp(filePath, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(throwDamagedFileError);
  assertPixelCount(metadata);
  const display = await renderDisplayImage(filePath, metadata).catch(throwDamagedFileError);
  const thumbnail = await renderJpeg(display, THUMBNAIL_DIMENSION);
  return { mime: JPEG_MIME_TYPE, contentsBySize: { display, thumbnail } };
}
