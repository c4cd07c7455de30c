import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import {
  BYTES_PER_MEGABYTE,
  MAX_IMAGE_BYTES,
  MAX_JSON_BYTES,
  MAX_PDF_BYTES,
} from '@chairwell/common/limits.js';
import multer from 'multer';
import { ApiError, ValidationError } from './apiError.js';

const parseMultipartBody = promisify(
  multer({
    // The file streams to the temporary directory, so that a waiting upload holds no memory.
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: {
      fileSize: MAX_PDF_BYTES,
      files: 1,
      fields: 10,
      fieldSize: MAX_JSON_BYTES,
      fieldNestingDepth: 0,
    },
  }).single('file'),
);

function throwMultipartError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const [imageLimit, pdfLimit] = [MAX_IMAGE_BYTES / BYTES_PER_MEGABYTE, MAX_PDF_BYTES / BYTES_PER_MEGABYTE];
    const message = `file exceeds the limit of ${imageLimit} MB for an image and ${pdfLimit} MB for a PDF`;
    throw new ApiError(413, 'file_too_large', message, { details: { imageLimit, pdfLimit } });
  }
  // A failed system call, such as a write to a full disk, is not the client's error.
  throw error.syscall
    ? error
    : new ApiError(400, 'malformed_request', `invalid multipart body: ${error.message}`);
}

/** Parses a multipart request, and returns the result of `handleFile(file)`. Deletes the file in any case. */
export async function receiveFile(request, response, handleFile) {
  await parseMultipartBody(request, response).catch(throwMultipartError);
  if (!request.file) {
    throw new ValidationError({ file: { code: 'required', message: 'multipart field "file" is required' } });
  }
  try {
    return await handleFile(request.file);
  } finally {
    await rm(request.file.path, { force: true });
  }
}
