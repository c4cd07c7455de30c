import { drawBottle, drawLeaf } from './furniture.js';
import { GOLD } from './palettes.js';
import { drawBox, drawEllipse, fillPath, repeatShape, strokePath, transformShape } from './shapes.js';

// Each motif is centred on the origin of an 800 x 800 canvas.

const SKIN_TONES = ['#E9B995', '#B87A52', '#F3CFB3', '#8A5636'];
const HAIR_COLORS = [
  ['#3A2317', '#E2B574'],
  ['#6B2413', '#E07B39'],
  ['#1D1620', '#8E5AA8'],
  ['#8A6A45', '#F6E6C0'],
  ['#2A1616', '#B8404F'],
];

function getSkinTone(variant) {
  return SKIN_TONES[variant % SKIN_TONES.length];
}

function defineGradient(id, topColor, bottomColor) {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop offset="0.2" stop-color="${topColor}"/><stop offset="0.9" stop-color="${bottomColor}"/></linearGradient>`;
}

function drawLongHair({ light }, variant) {
  const bottom = 190 + (variant % 3) * 60;
  const wave = 22 + (variant % 2) * 26;
  const strands = repeatShape(23, (index) => {
    const x = (index - 11) * 15;
    const end = bottom - Math.abs(x) * 0.4 + (index % 3) * 10;
    return `M${x / 6} -285C${x} -290 ${x} -190 ${x} -120S${x * 1.1 + wave} -10 ${x * 1.1} 60 ${x * 1.15 - wave} ${end - 60} ${x} ${end}`;
  });
  return [
    defineGradient('hair', ...HAIR_COLORS[variant % HAIR_COLORS.length]),
    fillPath('M-330 400C-330 170-200 120 0 110 200 120 330 170 330 400Z', light),
    strokePath(strands, 'url(#hair)', 36),
    strokePath(strands, '#ffffff30', 3),
  ].join('');
}

function drawFade({ accent, light }, variant) {
  const skinTone = getSkinTone(variant);
  const hairColor = HAIR_COLORS[variant % HAIR_COLORS.length][0];
  const partings = ['M40-120Q100-130 146-90', 'M-145-80L-80-110-60-75 10-110', 'M-140-100Q0-40 140-100'];
  return [
    defineGradient('fade', hairColor, skinTone),
    drawBox(-95, 0, 190, 240, skinTone),
    drawEllipse(-158, -30, 24, 48, skinTone) + drawEllipse(158, -30, 24, 48, skinTone),
    fillPath(
      'M-155-120C-160-320 160-320 155-120 155 10 120 70 90 120H-90C-120 70-155 10-155-120Z',
      'url(#fade)',
    ),
    repeatShape(9, (index) =>
      drawEllipse((index - 4) * 30, -262 + (index - 4) ** 2 * 3.6, 32, 36, hairColor),
    ),
    strokePath(partings[variant % partings.length], skinTone, 6),
    fillPath('M-350 400C-330 260-190 220-105 190H105C190 220 330 260 350 400Z', accent),
    drawBox(-108, 172, 216, 30, light, 12),
  ].join('');
}

function drawManicure({ accent, middle, light }, variant) {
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

function drawPiercedEar({ accent }, variant) {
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

function drawClosedEye({ accent, middle }, variant) {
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

function drawLeafFan({ leaf, light }) {
  return (
    drawEllipse(0, 0, 320, 320, light) +
    repeatShape(5, (index) => transformShape(drawLeaf(leaf), { y: 200, angle: index * 26 - 52, scale: 2.3 }))
  );
}

function drawSkincareSet(palette, variant) {
  const { accent, middle, dark, wall } = palette;
  const direction = variant % 2 ? 1 : -1;
  return [
    drawLeafFan(palette),
    transformShape(drawBottle(accent, GOLD), { x: -70 * direction, y: 240, scale: 6 }),
    transformShape(drawBottle(wall, dark), { x: 115 * direction, y: 240, scale: 3.8 }),
    drawBox(-400, 240, 800, 160, middle),
  ].join('');
}

function drawMassageStones(palette, variant) {
  const stones = repeatShape(3 + (variant % 3), (index) => {
    const [y, radiusX] = [205 - index * 84, 190 - index * 30];
    return (
      drawEllipse(0, y, radiusX, 50, palette.dark) + drawEllipse(-20, y - 18, radiusX * 0.6, 12, '#ffffff22')
    );
  });
  return drawLeafFan(palette) + drawBox(-400, 240, 800, 160, palette.middle) + stones;
}

export const MOTIFS_BY_PROFESSION = {
  hairstylist: drawLongHair,
  colorist: drawLongHair,
  barber: drawFade,
  tattoo_artist: drawTattoo,
  piercer: drawPiercedEar,
  nail_technician: drawManicure,
  esthetician: drawSkincareSet,
  skincare_specialist: drawSkincareSet,
  lash_brow_artist: drawClosedEye,
  makeup_artist: drawClosedEye,
  massage_therapist: drawMassageStones,
};
