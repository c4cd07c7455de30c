import path from 'node:path';

export const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/.data/preview');
