import { TILE_SIZE_PIXELS, TILE_THEMES } from '@chairwell/common/mapTiles.js';
import { createCanvas } from '@napi-rs/canvas';
import { readCities } from '../gazetteer/readCities.js';
import { readPostalCodes } from '../gazetteer/readPostalCodes.js';
import { drawTile } from './drawTile.js';
import { buildGeometryIndex } from './geometryIndex.js';
import { createLabelLayout } from './labelLayout.js';
import { buildMapLabels, getLabelFont } from './mapLabels.js';

// geojson-vt retains every tile that it has sliced and has no eviction, so the index is rebuilt periodically.
const MAX_TILES_PER_INDEX = 10_000;

const canvas = createCanvas(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
const context = canvas.getContext('2d');
const labels = buildMapLabels(await readCities(), readPostalCodes());
const labelSizes = new Map();
const layoutsByZoom = [];
let geometryIndex = null;
let tileCount = 0;

function measureLabel(label) {
  if (!labelSizes.has(label)) {
    context.font = getLabelFont(label);
    labelSizes.set(label, { width: context.measureText(label.text).width, height: label.style.fontSize });
  }
  return labelSizes.get(label);
}

function getLabelLayout(zoom) {
  layoutsByZoom[zoom] ??= createLabelLayout({
    labels: labels.filter((label) => label.minZoom <= zoom),
    zoom,
    measureLabel,
  });
  return layoutsByZoom[zoom];
}

function getTileFeatures({ z, x, y }) {
  if (tileCount % MAX_TILES_PER_INDEX === 0) {
    geometryIndex = null;
  }
  tileCount += 1;
  geometryIndex ??= buildGeometryIndex();
  return geometryIndex.getTile(z, x, y)?.features ?? [];
}

/** The piscina task. Returns the tile as a PNG. */
export default function renderTile({ theme, z, x, y }) {
  drawTile(context, {
    zoom: z,
    colors: TILE_THEMES[theme],
    features: getTileFeatures({ z, x, y }),
    tileLabels: getLabelLayout(z).findTileLabels({ x, y }),
  });
  return canvas.encodeSync('png');
}
