import { drawBottle, drawLeaf } from '../furniture.js';
import { GOLD } from '../palettes.js';
import { drawBox, drawEllipse, repeatShape, transformShape } from '../shapes.js';

function drawLeafFan({ leaf, light }) {
  return (
    drawEllipse(0, 0, 320, 320, light) +
    repeatShape(5, (index) => transformShape(drawLeaf(leaf), { y: 200, angle: index * 26 - 52, scale: 2.3 }))
  );
}

export function drawSkincareSet(palette, variant) {
  const { accent, middle, dark, wall } = palette;
  const direction = variant % 2 ? 1 : -1;
  return [
    drawLeafFan(palette),
    transformShape(drawBottle(accent, GOLD), { x: -70 * direction, y: 240, scale: 6 }),
    transformShape(drawBottle(wall, dark), { x: 115 * direction, y: 240, scale: 3.8 }),
    drawBox(-400, 240, 800, 160, middle),
  ].join('');
}

export function drawMassageStones(palette, variant) {
  const stones = repeatShape(3 + (variant % 3), (index) => {
    const [y, radiusX] = [205 - index * 84, 190 - index * 30];
    return (
      drawEllipse(0, y, radiusX, 50, palette.dark) + drawEllipse(-20, y - 18, radiusX * 0.6, 12, '#ffffff22')
    );
  });
  return drawLeafFan(palette) + drawBox(-400, 240, 800, 160, palette.middle) + stones;
}
