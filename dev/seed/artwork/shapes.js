/** Concatenates `drawItem(index)` for `count` indexes. */
export function repeatShape(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function transformShape(shape, { x = 0, y = 0, scale = 1, angle = 0 }) {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shape}</g>`;
}

export function drawBox(x, y, width, height, fill, cornerRadius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function fillPath(pathData, fill) {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(pathData, stroke, width) {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function defineGradient(id, topColor, bottomColor) {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop offset="0.2" stop-color="${topColor}"/><stop offset="0.9" stop-color="${bottomColor}"/></linearGradient>`;
}
