import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TILE_SIZE_PIXELS } from '@chairwell/common/mapTiles.js';
import fc from 'fast-check';
import { createLabelLayout } from '../../src/tiles/labelLayout.js';

const ZOOM = 1;
const TILES = [0, 1].flatMap((x) => [0, 1].map((y) => ({ x, y })));
const PROPERTY_OPTIONS = { seed: 5, numRuns: 50 };

const positionArbitrary = fc.integer({ min: 20, max: 980 }).map((value) => value / 1000);
const labelsArbitrary = fc.array(
  fc.record({
    worldX: positionArbitrary,
    worldY: positionArbitrary,
    width: fc.integer({ min: 20, max: 500 }),
    height: fc.integer({ min: 18, max: 30 }),
  }),
  { minLength: 60, maxLength: 120 },
);

/** Returns an entry for each label in each tile that draws it, with the label's edges in world pixels. */
function layOutWorld(labels) {
  const layout = createLabelLayout({ labels, zoom: ZOOM, measureLabel: (label) => label });
  return TILES.flatMap((tile) =>
    layout.findTileLabels(tile).map(({ label, x, y }) => {
      const left = tile.x * TILE_SIZE_PIXELS + x - label.width / 2;
      const top = tile.y * TILE_SIZE_PIXELS + y - label.height / 2;
      return { label, left, top, right: left + label.width, bottom: top + label.height };
    }),
  );
}

function isIntersecting(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function countCrossedTiles(startPixel, endPixel) {
  return Math.ceil(endPixel / TILE_SIZE_PIXELS) - Math.floor(startPixel / TILE_SIZE_PIXELS);
}

test('no two drawn labels overlap', () => {
  const property = fc.property(labelsArbitrary, (labels) => {
    const entries = layOutWorld(labels);
    return entries.every((first) =>
      entries.every((second) => first.label === second.label || !isIntersecting(first, second)),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a label is drawn in every tile that it crosses', () => {
  const property = fc.property(labelsArbitrary, (labels) => {
    const entries = layOutWorld(labels);
    return entries.every(({ label, left, right, top, bottom }) => {
      const drawnCount = entries.filter((entry) => entry.label === label).length;
      return drawnCount >= countCrossedTiles(left, right) * countCrossedTiles(top, bottom);
    });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a hidden label does not hide a label of lower priority', () => {
  const labels = [0.1, 0.2, 0.3].map((worldX) => ({ worldX, worldY: 0.25, width: 120, height: 20 }));

  const drawnLabels = layOutWorld(labels).map((entry) => entry.label);

  assert.deepEqual(drawnLabels, [labels[0], labels[2]]);
});
