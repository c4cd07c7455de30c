import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TILE_SIZE_PIXELS, TILE_THEMES } from '@chairwell/common/mapTiles.js';
import sharp from 'sharp';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

/** Returns the distinct "#RRGGBB" colours of a tile. */
async function readTileColors(theme, coordinates) {
  const png = await getBody(backend.api.get(`/tiles/v1/${theme}/${coordinates}.png`));
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  return [...new Set(pixels.toString('hex').toUpperCase().match(/.{6}/g))].map((hex) => `#${hex}`);
}

test('a tile is a 512 px PNG that needs no session', async () => {
  const response = await backend.api.get('/tiles/v1/light/0/0/0.png');

  const { format, width, height } = await sharp(response.body).metadata();
  assert.deepEqual([format, width, height], ['png', TILE_SIZE_PIXELS, TILE_SIZE_PIXELS]);
});

test('a tile is cacheable as immutable', async () => {
  const response = await backend.api.get('/tiles/v1/dark/13/8191/8191.png');

  assert.equal(response.headers['cache-control'], 'public, max-age=31536000, immutable');
});

for (const [theme, colors] of Object.entries(TILE_THEMES)) {
  for (const { area, coordinates, colorName } of [
    { area: 'the Pacific Ocean', coordinates: '10/100/500', colorName: 'water' },
    { area: 'Lake Michigan', coordinates: '12/1058/1505', colorName: 'water' },
    { area: 'the Sahara', coordinates: '12/2100/1750', colorName: 'land' },
  ]) {
    test(`the ${theme} tile of ${area} has only the ${colorName} colour`, async () => {
      assert.deepEqual(await readTileColors(theme, coordinates), [colors[colorName]]);
    });
  }

  test(`the ${theme} tile of New York has land, water and a city label`, async () => {
    const tileColors = await readTileColors(theme, '10/301/385');

    const missingNames = ['land', 'water', 'majorLabel'].filter((name) => !tileColors.includes(colors[name]));
    assert.deepEqual(missingNames, []);
  });
}

for (const path of [
  'v1/light/14/0/0.png',
  'v1/light/2/4/0.png',
  'v1/light/2/0/4.png',
  'v1/light/2/-1/0.png',
  'v1/light/2/1.5/0.png',
  'v1/light/2/01/0.png',
  'v1/light/2/x/0.png',
  'v1/light/99999999999999999999999/0/0.png',
  'v1/sepia/0/0/0.png',
  'v0/light/0/0/0.png',
]) {
  test(`/tiles/${path} is a 404 that is not cacheable`, async () => {
    const response = await backend.api.get(`/tiles/${path}`);

    assert.deepEqual([response.status, response.headers['cache-control']], [404, 'no-store']);
  });
}
