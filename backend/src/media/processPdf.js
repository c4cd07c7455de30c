import { readFile } from 'node:fs/promises';
import { PDF_MIME_TYPE } from '@chairwell/common/mediaRules.js';
import { ApiError } from '../utils/apiError.js';
import { runDecoder } from './decoderPool.js';
import { throwDamagedFileError } from './fileErrors.js';

/** Checks that a viewer can open the PDF, which is stored unchanged. */
export async function processPdf(filePath) {
  const error = await runDecoder('pdfWorker.js', { filePath });
  if (error?.name === 'PasswordException') {
    throw new ApiError(415, 'pdf_password_required', 'PDF requires a password to open');
  }
  if (error) {
    throwDamagedFileError(error);
  }
  return { mime: PDF_MIME_TYPE, contentsBySize: { display: await readFile(filePath) } };
}
