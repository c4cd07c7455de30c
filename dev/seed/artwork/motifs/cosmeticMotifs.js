import { getSkinTone, GOLD } from '../palettes.js';
import {
  defineGradient,
  drawBox,
  drawEllipse,
  fillPath,
  repeatShape,
  strokePath,
  transformShape,
} from '../shapes.js';

export function drawManicure({ accent, middle, light }, variant) {
  const decorations = [
    fillPath('M-38 20C-36-20-16-52 0-56 16-52 36-20 38 20 20-8-20-8-38 20Z', light),
    repeatShape(4, (index) => drawEllipse(0, index * 26 - 10, 4 + index, 4 + index, GOLD)),
    strokePath('M-28 70C30 60-30 0 16-28', light, 7),
  ];
  return repeatShape(4, (index) => {
    const finger = [
      drawBox(-62, -6, 124, 800, '#00000018', 62),
      drawBox(-58, -4, 116, 800, getSkinTone(variant), 58),
      fillPath(
        'M-39 60C-42-10-18-52 0-56 18-52 42-10 39 60 36 112-36 112-39 60Z',
        index === 2 ? middle : accent,
      ),
      decorations[variant % decorations.length],
      strokePath('M-24 25V62', '#ffffff66', 6) +
        strokePath('M-24 215Q0 223 24 215M-18 235Q0 241 18 235', '#00000020', 4),
    ].join('');
    return transformShape(finger, {
      x: index * 138 - 207,
      y: [-150, -235, -195, -70][index],
      angle: index * 2.4 - 3.6,
    });
  });
}

export function drawClosedEye({ accent, middle }, variant) {
  const lashes = repeatShape(27, (index) => {
    const x = (index - 13) * 18;
    return `M${x} ${130 - (x * x) / 720}q${x * 0.08} 60 ${x * 0.3 + 14} ${78 + (index % 3) * 13}`;
  });
  return [
    defineGradient('shadow', middle, accent),
    drawEllipse(0, 0, 370, 370, getSkinTone(variant)),
    fillPath('M-240 50C-140-110 160-130 270 20L240 50Q0 210-240 50Z', 'url(#shadow)'),
    fillPath(
      'M-255-125L-245-178C-120-215 40-255 130-238 195-220 250-170 285-125 220-165 170-190 115-192 0-192-130-150-255-125Z',
      '#3A2317',
    ),
    strokePath('M-240 50Q0 210 240 50L285 12', '#1D1620', 13) + strokePath(lashes, '#1D1620', 6),
  ].join('');
}
