import { BYTES_PER_MEGABYTE, MAX_IMAGE_BYTES, MAX_PDF_BYTES } from './limits.js';

export const JPEG_MIME_TYPE = 'image/jpeg';
export const PDF_MIME_TYPE = 'application/pdf';

export const MEDIA_SIZES = ['display', 'thumbnail'];
/** The longer side of a display image, in pixels. */
export const MAX_IMAGE_DIMENSION = 2048;
/** Applies to each business and to each listing. */
export const MAX_BUSINESS_PHOTO_COUNT = 10;

/** `maxCount` is per account. A new resume replaces the current one. */
export const MEDIA_KIND_RULES = {
  avatar: { formats: ['image'] },
  portfolio: { formats: ['image'], maxCount: 30 },
  resume: { formats: ['pdf'], isDocument: true },
  certification: { formats: ['image', 'pdf'], maxCount: 10, isDocument: true },
  business: { formats: ['image'] },
  chat: { formats: ['image'] },
};

/** The kinds that are part of a profile from the moment they are uploaded. */
export const PROFILE_MEDIA_KINDS = ['portfolio', 'resume', 'certification'];

const MAX_BYTES_BY_FORMAT = { image: MAX_IMAGE_BYTES, pdf: MAX_PDF_BYTES };

/** Returns `{ code, message, details }` if `sizeBytes` exceeds the limit of `format`, or null. */
export function findSizeViolation(format, sizeBytes) {
  const maxBytes = MAX_BYTES_BY_FORMAT[format];
  if (sizeBytes <= maxBytes) {
    return null;
  }
  return {
    code: `${format}_too_large`,
    message: `${format} of ${sizeBytes} bytes exceeds the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB`,
    details: { limit: maxBytes / BYTES_PER_MEGABYTE },
  };
}
