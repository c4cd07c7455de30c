import { TILE_SIZE_PIXELS } from '@chairwell/common/mapTiles.js';
import KDBush from 'kdbush';

// All lengths are in pixels. A box is `{ x, y, halfWidth, halfHeight }`, and includes the label's margins.
const HORIZONTAL_MARGIN = 14;
// The vertical margin also holds the text of a label that is drawn below its dot.
const VERTICAL_MARGIN = 28;
const MAX_HALF_WIDTH = 240;
const MAX_HALF_HEIGHT = 48;

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth &&
    Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight
  );
}

/**
 * Lays out `labels`, which are sorted by priority, at one `zoom`. A label is hidden if it overlaps a visible
 * label of higher priority. That rule does not depend on the tile, so adjacent tiles agree on a shared label.
 */
export function createLabelLayout({ labels, zoom, measureLabel }) {
  const worldSize = TILE_SIZE_PIXELS * 2 ** zoom;
  const pointIndex = new KDBush(labels.length);
  labels.forEach(({ worldX, worldY }) =>
    pointIndex.add(Math.round(worldX * worldSize), Math.round(worldY * worldSize)),
  );
  pointIndex.finish();

  function getBox(labelIndex) {
    const label = labels[labelIndex];
    const { width, height } = measureLabel(label);
    return {
      x: Math.round(label.worldX * worldSize),
      y: Math.round(label.worldY * worldSize),
      halfWidth: width / 2 + HORIZONTAL_MARGIN,
      halfHeight: height / 2 + VERTICAL_MARGIN,
    };
  }

  /** Returns the indexes of the labels that are close enough to overlap `box`, highest priority first. */
  function findNeighbors({ x, y, halfWidth, halfHeight }) {
    const xRange = halfWidth + MAX_HALF_WIDTH;
    const yRange = halfHeight + MAX_HALF_HEIGHT;
    return pointIndex
      .range(x - xRange, y - yRange, x + xRange, y + yRange)
      .sort((first, second) => first - second);
  }

  function isVisible(labelIndex, visibilityCache) {
    if (!visibilityCache.has(labelIndex)) {
      const box = getBox(labelIndex);
      const isDrawable = box.halfWidth <= Math.min(MAX_HALF_WIDTH, box.x, worldSize - box.x);
      const isCovered = findNeighbors(box).some(
        (index) =>
          index < labelIndex && isOverlapping(box, getBox(index)) && isVisible(index, visibilityCache),
      );
      visibilityCache.set(labelIndex, isDrawable && !isCovered);
    }
    return visibilityCache.get(labelIndex);
  }

  /** Returns each visible label that touches the tile, with the `x` and `y` of its centre in the tile. */
  function findTileLabels(tile) {
    const halfSize = TILE_SIZE_PIXELS / 2;
    const left = tile.x * TILE_SIZE_PIXELS;
    const top = tile.y * TILE_SIZE_PIXELS;
    const tileBox = { x: left + halfSize, y: top + halfSize, halfWidth: halfSize, halfHeight: halfSize };
    const visibilityCache = new Map();
    return findNeighbors(tileBox)
      .filter((index) => isOverlapping(tileBox, getBox(index)) && isVisible(index, visibilityCache))
      .map((index) => ({ label: labels[index], x: getBox(index).x - left, y: getBox(index).y - top }));
  }

  return { findTileLabels };
}
