import { ApiError } from '../utils/apiError.js';

export function throwDamagedFileError(cause) {
  throw new ApiError(415, 'file_damaged', 'file is truncated or corrupt', { cause });
}
