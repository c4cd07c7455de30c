import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { BYTES_PER_MEGABYTE } from '@chairwell/common/limits.js';
import sharp from 'sharp';
import { createAccount } from '../factories/accountFactory.js';
import { createImage, createPdf, sendUpload, uploadMedia } from '../factories/mediaFactory.js';
import { assertError } from '../support/assertError.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { countStoredFiles } from '../support/storedFiles.js';

const backend = await setUpBackend();
const account = await createAccount(backend);

const jpeg = await createImage().jpeg().toBuffer();
const pdf = await createPdf();
const heic = await readFile(new URL('fixtures/display-p3.heic', import.meta.url));

function padToSize(contents, sizeBytes) {
  return Buffer.concat([contents], sizeBytes);
}

/** Rewrites the frame header, which avoids encoding a very large image. */
function setJpegDimensions(contents, sideLength) {
  const copy = Buffer.from(contents);
  const frameOffset = copy.indexOf('ffc0', 0, 'hex');
  copy.writeUInt16BE(sideLength, frameOffset + 5);
  copy.writeUInt16BE(sideLength, frameOffset + 7);
  return copy;
}

function truncateContents(contents) {
  return contents.subarray(0, contents.length - 30);
}

describe('accepted files', () => {
  const acceptedFiles = {
    'a PDF that only restricts editing': createPdf({
      ownerPassword: 'secret',
      permissions: { modifying: false },
    }),
    'a PDF of exactly 15 MB': padToSize(pdf, 15 * BYTES_PER_MEGABYTE),
    'an image of exactly 10 MB': padToSize(jpeg, 10 * BYTES_PER_MEGABYTE),
  };
  for (const [description, contents] of Object.entries(acceptedFiles)) {
    test(`${description} is accepted`, async () => {
      const response = await sendUpload(account, { kind: 'certification', contents: await contents });

      assert.equal(response.status, 201);
    });
  }

  test('the type comes from the bytes, not from the extension or MIME type', async () => {
    const item = await uploadMedia(account, {
      kind: 'resume',
      fileName: 'resume.jpg',
      contentType: 'image/jpeg',
    });

    assert.equal(item.mime, 'application/pdf');
  });

  test('a PDF is served unchanged', async () => {
    const item = await uploadMedia(account, { kind: 'resume', contents: pdf });

    assert.deepEqual(await getBody(account.api.get(item.path).buffer()), pdf);
  });

  test('a photo does not keep its file name', async () => {
    const item = await uploadMedia(account, { kind: 'chat', fileName: 'Dana Reyes before.jpg' });

    assert.equal(item.fileName, null);
  });

  test('a document keeps a non-ASCII file name', async () => {
    const item = await uploadMedia(account, { kind: 'resume', fileName: 'Hồ sơ.PDF' });

    assert.equal(item.fileName, 'Hồ sơ.PDF');
  });
});

describe('refused files', () => {
  const noiseImage = sharp({ create: { width: 256, height: 256, channels: 3, noise: { type: 'gaussian' } } });
  const refusedFiles = [
    [
      'an image one byte over 10 MB',
      'portfolio',
      padToSize(jpeg, 10 * BYTES_PER_MEGABYTE + 1),
      413,
      'image_too_large',
    ],
    [
      'an image over 10 MB as a certification',
      'certification',
      padToSize(jpeg, 11 * BYTES_PER_MEGABYTE),
      413,
      'image_too_large',
    ],
    [
      '11 MB of unknown data as a photo',
      'portfolio',
      Buffer.alloc(11 * BYTES_PER_MEGABYTE),
      413,
      'image_too_large',
    ],
    ['a 20 MB image', 'portfolio', padToSize(jpeg, 20 * BYTES_PER_MEGABYTE), 413, 'file_too_large'],
    [
      'a PDF one byte over 15 MB',
      'resume',
      padToSize(pdf, 15 * BYTES_PER_MEGABYTE + 1),
      413,
      'file_too_large',
    ],
    [
      'an image of 121 megapixels',
      'portfolio',
      setJpegDimensions(jpeg, 11_000),
      413,
      'image_resolution_too_high',
    ],
    ['an empty file', 'portfolio', Buffer.alloc(0), 415, 'file_empty'],
    [
      'an SVG',
      'portfolio',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      415,
      'unsupported_file_type',
    ],
    ['a GIF', 'portfolio', createImage().gif().toBuffer(), 415, 'unsupported_file_type'],
    ['a PDF as a photo', 'portfolio', pdf, 415, 'unsupported_file_type'],
    ['an image as a resume', 'resume', jpeg, 415, 'unsupported_file_type'],
    [
      'a truncated JPEG',
      'portfolio',
      noiseImage.clone().jpeg().toBuffer().then(truncateContents),
      415,
      'file_damaged',
    ],
    [
      'a truncated PNG',
      'portfolio',
      noiseImage.clone().png().toBuffer().then(truncateContents),
      415,
      'file_damaged',
    ],
    ['a truncated HEIC', 'portfolio', truncateContents(heic), 415, 'file_damaged'],
    ['a truncated PDF', 'resume', truncateContents(pdf), 415, 'file_damaged'],
    [
      'a PDF that ends inside an incremental update',
      'resume',
      Buffer.concat([pdf, Buffer.from('20 0 obj\n<< /Length 900 >>\nstream\n')]),
      415,
      'file_damaged',
    ],
    ['a PDF without pages', 'resume', Buffer.from('%PDF-1.7\n%%EOF\n'), 415, 'file_damaged'],
    [
      'a PDF that needs a password',
      'resume',
      createPdf({ userPassword: 'secret' }),
      415,
      'pdf_password_required',
    ],
  ];
  for (const [description, kind, contents, expectedStatus, expectedCode] of refusedFiles) {
    test(`${description} is refused with ${expectedCode}`, async () => {
      const response = await sendUpload(account, { kind, contents: await contents });

      assertError(response, expectedStatus, expectedCode);
    });

    test(`${description} leaves no stored file`, async () => {
      const previousFileCount = await countStoredFiles(backend);

      await sendUpload(account, { kind, contents: await contents });

      assert.equal(await countStoredFiles(backend), previousFileCount);
    });
  }
});
