export const BYTES_PER_MEGABYTE = 1_048_576;
export const MAX_JSON_BYTES = 100 * 1024;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_RADIUS_KM = 200;

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_BIO_LENGTH = 1000;
export const MIN_TITLE_LENGTH = 5;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_APPLICATION_NOTE_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_CAPTION_LENGTH = 200;

export const MIN_EXPIRY_DAYS = 7;
export const DEFAULT_EXPIRY_DAYS = 30;
export const MAX_EXPIRY_DAYS = 90;

export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXELS = 120_000_000;
export const MAX_PDF_BYTES = 15 * BYTES_PER_MEGABYTE;
