import { drawLeaf } from '../furniture.js';
import { getSkinTone, GOLD } from '../palettes.js';
import { drawEllipse, fillPath, repeatShape, strokePath, transformShape } from '../shapes.js';

function drawMandala({ dark, accent }, variant) {
  const petalCount = 8 + (variant % 3) * 4;
  const petal =
    strokePath(
      'M0-150C-62-190-30-250 0-290 30-250 62-190 0-150M0-40C-42-80-24-120 0-150 24-120 42-80 0-40',
      dark,
      5,
    ) +
    fillPath('M0-178C-22-200-12-228 0-246 12-228 22-200 0-178Z', accent) +
    drawEllipse(0, -312, 6, 6, dark);
  return (
    repeatShape(petalCount, (index) => transformShape(petal, { angle: (index * 360) / petalCount })) +
    drawEllipse(0, 0, 24, 24, accent)
  );
}

function drawBranch({ dark, middle }) {
  const leaves = repeatShape(12, (index) =>
    transformShape(drawLeaf(dark), {
      y: 220 - index * 36,
      angle: index % 2 ? 48 : -48,
      scale: 1.1 - index * 0.045,
    }),
  );
  const branch =
    strokePath('M0 310V-200', dark, 6) + leaves + transformShape(drawLeaf(dark), { y: -195, scale: 0.65 });
  return drawEllipse(50, -60, 200, 200, middle) + transformShape(branch, { angle: 12 });
}

export function drawTattoo(palette, variant) {
  return variant % 2 ? drawBranch(palette) : drawMandala(palette, variant);
}

export function drawPiercedEar({ accent }, variant) {
  return [
    fillPath(
      'M-150-120C-140-330 190-340 185-90 180 50 90 90 60 190 30 290-130 270-130 150Z',
      getSkinTone(variant),
    ),
    strokePath(
      'M-90-120C-70-250 125-250 122-95 120-20 80 20 55 60M-80-40C-20-150 80-90 30 10 0 70-40 90-75 60-40 30-50-10-80-40',
      '#00000028',
      16,
    ),
    repeatShape(2 + (variant % 2), (index) =>
      transformShape(strokePath('M0 0C30-26 84-16 66 16', GOLD, 11), {
        x: 128 + index * 9,
        y: -170 + index * 46,
      }),
    ),
    strokePath('M-40 200C30 215 30 340-45 340-110 340-122 270-96 240', GOLD, 13),
    drawEllipse(18, 150, 19, 19, GOLD) + drawEllipse(18, 150, 12, 12, accent),
  ].join('');
}
