import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { createAccount } from '../factories/accountFactory.js';
import { createImage, uploadMedia } from '../factories/mediaFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const account = await createAccount(backend);

const RED = { r: 220, g: 40, b: 40 };
const jpeg = await createImage({ background: RED }).jpeg().toBuffer();
// RED in Display P3, encoded with libheif's heif-enc, because sharp has no HEVC encoder.
const heic = await readFile(new URL('fixtures/display-p3.heic', import.meta.url));

async function storeAndDownload(contents, size = 'display') {
  const item = await uploadMedia(account, { kind: 'chat', contents });
  return sharp(await getBody(account.api.get(item.path).query({ size })));
}

async function assertTopLeftColor(image, expectedColor, tolerance = 6) {
  const [r, g, b] = await image.raw().toBuffer();
  const differences = [r - expectedColor.r, g - expectedColor.g, b - expectedColor.b].map(Math.abs);
  assert.ok(Math.max(...differences) <= tolerance, `top left pixel is rgb(${r}, ${g}, ${b})`);
}

describe('images', () => {
  const encodings = {
    'an HEIC in Display P3': heic,
    'a JPEG in Display P3': createImage({ background: RED }).withIccProfile('p3').jpeg().toBuffer(),
    'a CMYK JPEG': createImage({ background: RED })
      .withIccProfile('cmyk')
      .toColourspace('cmyk')
      .jpeg()
      .toBuffer(),
    'a progressive JPEG': createImage({ background: RED }).jpeg({ progressive: true }).toBuffer(),
    'a 16-bit PNG': createImage({ background: RED }).toColourspace('rgb16').png().toBuffer(),
  };
  for (const [description, contents] of Object.entries(encodings)) {
    test(`${description} is stored as an untagged sRGB image of the same colour`, async () => {
      const image = await storeAndDownload(await contents);

      const { space, hasProfile } = await image.metadata();
      assert.deepEqual({ space, hasProfile }, { space: 'srgb', hasProfile: false });
      await assertTopLeftColor(image, RED);
    });
  }

  test('transparent pixels become white', async () => {
    const contents = await createImage({ channels: 4, background: 'transparent' }).png().toBuffer();

    await assertTopLeftColor(await storeAndDownload(contents), { r: 255, g: 255, b: 255 });
  });

  // For each EXIF orientation, the corner of the encoded pixels that is displayed at the top left.
  const corners = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];
  corners.forEach((gravity, index) => {
    const orientation = index + 1;
    test(`EXIF orientation ${orientation} is stored upright`, async () => {
      const contents = await createImage({ width: 192, height: 128, background: 'blue' })
        .composite([{ input: jpeg, gravity }])
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();

      const image = await storeAndDownload(contents);

      assert.equal((await image.metadata()).width, orientation <= 4 ? 192 : 128);
      await assertTopLeftColor(image, RED);
    });
  });

  for (const [size, expectedWidth] of Object.entries({ display: 2048, thumbnail: 512 })) {
    test(`the ${size} size of a large photo is ${expectedWidth} pixels wide`, async () => {
      const image = await storeAndDownload(
        await createImage({ width: 3000, height: 1000 }).jpeg().toBuffer(),
        size,
      );

      assert.equal((await image.metadata()).width, expectedWidth);
    });

    test(`the ${size} size has no EXIF or GPS data`, async () => {
      const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 2/1' } };

      const image = await storeAndDownload(await createImage().withExif(exif).jpeg().toBuffer(), size);

      assert.equal((await image.metadata()).exif, undefined);
    });
  }
});
