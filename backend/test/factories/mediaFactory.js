import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { getBody } from '../support/getBody.js';

/** Returns a sharp pipeline for an image of one colour. */
export function createImage({ width = 64, height = 48, channels = 3, background = 'orange' } = {}) {
  return sharp({ create: { width, height, channels, background } });
}

/** Returns the bytes of a one-page PDF. `options` are pdfkit's, such as `userPassword`. */
export function createPdf(options) {
  const document = new PDFDocument(options);
  document.text('Maya Torres, hairstylist').end();
  return buffer(document);
}

/** Returns the response of POST /media. `contents` defaults to a valid file for `kind`. */
export async function sendUpload(
  account,
  { kind = 'portfolio', contents, fileName, contentType, ...fields } = {},
) {
  const isPdf = kind === 'resume';
  const bytes = contents ?? (await (isPdf ? createPdf() : createImage().jpeg().toBuffer()));
  const filename = fileName ?? (isPdf ? 'resume.pdf' : 'photo.jpg');
  return account.api
    .post('/media')
    .field({ kind, ...fields })
    .attach('file', bytes, { filename, contentType });
}

/** Returns the MediaItem that `sendUpload` creates. */
export function uploadMedia(account, values) {
  return getBody(sendUpload(account, values));
}

export async function listOwnMedia(account, kind) {
  return (await getBody(account.api.get('/me/media').query({ kind, limit: 100 }))).items;
}
