import { findSizeViolation, MEDIA_KIND_RULES } from '@chairwell/common/mediaRules.js';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { ApiError } from '../utils/apiError.js';
import { DECODE_CONCURRENCY } from './decoderPool.js';
import { throwDamagedFileError } from './fileErrors.js';
import { processImage } from './processImage.js';
import { processPdf } from './processPdf.js';

const FORMATS = {
  image: {
    description: 'a JPEG, PNG or HEIC image',
    extensions: ['jpg', 'png', 'apng', 'heic'],
    processFile: processImage,
  },
  pdf: { description: 'a PDF', extensions: ['pdf'], processFile: processPdf },
};

const limitConcurrency = pLimit(DECODE_CONCURRENCY);

/** Reads the format from the file's signature. The client's file name and MIME type are ignored. */
async function detectFormat(filePath, kind) {
  const { formats } = MEDIA_KIND_RULES[kind];
  const fileType = await fileTypeFromFile(filePath).catch(throwDamagedFileError);
  const format = formats.find((name) => FORMATS[name].extensions.includes(fileType?.ext));
  if (!format) {
    const expectedTypes = formats.map((name) => FORMATS[name].description).join(', or ');
    const message = `file type "${fileType?.mime ?? 'unknown'}" is unsupported: kind "${kind}" requires ${expectedTypes}`;
    throw new ApiError(415, 'unsupported_file_type', message);
  }
  return format;
}

function assertFileSize(format, sizeBytes) {
  const violation = findSizeViolation(format, sizeBytes);
  if (violation) {
    throw new ApiError(413, violation.code, violation.message, { details: violation.details });
  }
}

/** Validates `file`, which is `{ path, size }`. Returns the `{ mime, contentsBySize }` to store. */
export async function processUpload(file, kind) {
  if (file.size === 0) {
    throw new ApiError(415, 'file_empty', 'file is empty');
  }
  // A file that exceeds the highest limit of `kind` is a 413 whatever its contents.
  assertFileSize(MEDIA_KIND_RULES[kind].formats.includes('pdf') ? 'pdf' : 'image', file.size);
  const format = await detectFormat(file.path, kind);
  assertFileSize(format, file.size);
  return limitConcurrency(FORMATS[format].processFile, file.path);
}
