import { GOLD } from './palettes.js';
import { drawBox, drawEllipse, fillPath, repeatShape, strokePath, transformShape } from './shapes.js';

// Each object is drawn with the centre of its base at the origin.

export function drawLeaf(fill) {
  return (
    fillPath('M0 0C-34-50-28-120 0-170 28-120 34-50 0 0Z', fill) + strokePath('M0-8V-140', '#ffffff40', 2.5)
  );
}

export function drawPlant({ leaf, light }) {
  const leaves = repeatShape(7, (index) =>
    transformShape(drawLeaf(leaf), { y: -85, angle: index * 18 - 54, scale: index % 2 ? 1.2 : 0.9 }),
  );
  return leaves + fillPath('M-48-95H48L36 0H-36Z', light);
}

export function drawChair({ accent, dark }) {
  return [
    drawEllipse(0, 2, 100, 13, '#00000022'),
    strokePath('M0-90V-8M-62-6H62', GOLD, 16),
    drawBox(-72, -275, 144, 165, accent, 42),
    strokePath('M-26-248V-140M26-248V-140', '#00000022', 4),
    drawBox(-88, -128, 176, 44, accent, 20),
    drawBox(-88, -128, 176, 14, '#ffffff26', 7),
    strokePath('M-98-170V-108M98-170V-108', GOLD, 8),
    strokePath('M-112-174H-80M112-174H80', dark, 18),
  ].join('');
}

export function drawMirror({ light }) {
  const outline = 'M-100 0V-200A100 100 0 0 1 100-200V0Z';
  return (
    fillPath(outline, light) +
    strokePath(outline, GOLD, 8) +
    strokePath('M-55-150L20-230M-50-105L52-212', '#ffffff', 10)
  );
}

export function drawBottle(fill, capFill) {
  return (
    drawBox(-7, -62, 14, 28, capFill, 3) +
    drawBox(-17, -38, 34, 38, fill, 9) +
    strokePath('M-9-28V-11', '#ffffff77', 3)
  );
}

export function drawShelf({ accent, middle, dark, leaf, light }, bottleCount, colorOffset = 0) {
  const fills = [accent, light, middle, leaf, GOLD];
  const width = bottleCount * 48;
  const bottles = repeatShape(bottleCount, (index) =>
    transformShape(drawBottle(fills[(index + colorOffset) % fills.length], dark), {
      x: index * 48 + 24 - width / 2,
    }),
  );
  return bottles + drawBox(-width / 2 - 14, 0, width + 28, 11, dark, 5);
}

export function drawTreatmentTable({ accent, dark, light }) {
  return [
    drawEllipse(0, 2, 270, 14, '#00000022'),
    strokePath('M-190-130L-210 0M190-130L210 0M-198-55H198', dark, 14),
    drawBox(-255, -175, 510, 52, light, 24),
    drawBox(-235, -210, 110, 38, light, 19),
    drawBox(30, -177, 140, 105, accent, 8),
  ].join('');
}

export function drawBarberPole() {
  const stripes = repeatShape(5, (index) =>
    fillPath(`M-22 ${-20 - index * 36}l44-24v-18l-44 24Z`, index % 2 ? '#24508F' : '#C8342F'),
  );
  return (
    drawBox(-22, -212, 44, 200, '#ffffff') +
    stripes +
    drawEllipse(0, -232, 20, 20, '#ffffff') +
    strokePath('M-24-212H24M-24-10H24', GOLD, 18)
  );
}

/** Hangs from the origin. */
export function drawLamp({ dark }) {
  return (
    drawEllipse(0, 150, 75, 75, '#FFF3C455') +
    strokePath('M0 0V100', dark, 4) +
    drawEllipse(0, 142, 15, 15, '#FFF8DC') +
    fillPath('M-46 140A46 46 0 0 1 46 140Z', dark)
  );
}
