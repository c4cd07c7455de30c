import { TILE_SIZE_PIXELS } from '@chairwell/common/mapTiles.js';
import { TILE_EXTENT } from './geometryIndex.js';
import { getLabelFont } from './mapLabels.js';

const PIXELS_PER_UNIT = TILE_SIZE_PIXELS / TILE_EXTENT;
const LABEL_HALO_WIDTH = 4;
const DOT_RADIUS = 4;
// A name is below its dot, so that an address pin on the dot does not cover it.
const TEXT_OFFSET_EM = 0.65;

// In drawing order. `color` is a key of a tile theme, and a layer without `lineWidth` is filled.
const LAYERS = [
  { name: 'countyBorder', color: 'countyBorder', lineWidth: 2, minZoom: 7 },
  // The rivers are accurate only to a few kilometres.
  { name: 'river', color: 'water', lineWidth: 4, minZoom: 5, maxZoom: 10 },
  { name: 'regionBorder', color: 'regionBorder', lineWidth: 2, minZoom: 3 },
  { name: 'countryBorder', color: 'countryBorder', lineWidth: 2, minZoom: 0 },
  { name: 'water', color: 'water', minZoom: 0 },
];

function traceGeometry(context, geometry) {
  context.beginPath();
  for (const [[startX, startY], ...points] of geometry.filter((line) => line.length > 0)) {
    context.moveTo(startX * PIXELS_PER_UNIT, startY * PIXELS_PER_UNIT);
    points.forEach(([x, y]) => context.lineTo(x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT));
  }
}

function drawFeature(context, { geometry }, { color, lineWidth }) {
  traceGeometry(context, geometry);
  if (lineWidth) {
    Object.assign(context, { strokeStyle: color, lineWidth });
    context.stroke();
  } else {
    context.fillStyle = color;
    context.fill('evenodd');
  }
}

function drawLabel(context, { label, x, y }, colors) {
  Object.assign(context, {
    font: getLabelFont(label),
    fillStyle: colors[label.style.color],
    strokeStyle: colors.land,
    lineWidth: LABEL_HALO_WIDTH,
  });
  const textY = label.hasDot ? y + DOT_RADIUS + label.style.fontSize * TEXT_OFFSET_EM : y;
  context.strokeText(label.text, x, textY);
  context.fillText(label.text, x, textY);
  if (label.hasDot) {
    context.beginPath();
    context.arc(x, y, DOT_RADIUS, 0, 2 * Math.PI);
    context.fill();
  }
}

export function drawTile(context, { zoom, colors, features, tileLabels }) {
  context.reset();
  Object.assign(context, {
    fillStyle: colors.land,
    lineJoin: 'round',
    textAlign: 'center',
    textBaseline: 'middle',
  });
  context.fillRect(0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  const layers = LAYERS.filter(({ minZoom, maxZoom = zoom }) => zoom >= minZoom && zoom <= maxZoom);
  for (const { name, color, lineWidth } of layers) {
    features
      .filter((feature) => feature.tags.layerName === name)
      .forEach((feature) => drawFeature(context, feature, { color: colors[color], lineWidth }));
  }
  tileLabels.forEach((tileLabel) => drawLabel(context, tileLabel, colors));
}
