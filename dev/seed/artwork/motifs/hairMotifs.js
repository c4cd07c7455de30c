import { getSkinTone } from '../palettes.js';
import { defineGradient, drawEllipse, fillPath, repeatShape, strokePath } from '../shapes.js';

const HAIR_COLORS = [
  ['#3A2317', '#E2B574'],
  ['#6B2413', '#E07B39'],
  ['#1D1620', '#8E5AA8'],
  ['#8A6A45', '#F6E6C0'],
  ['#2A1616', '#B8404F'],
];

export function drawLongHair({ light }, variant) {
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

export function drawFade({ accent, light }, variant) {
  const skinTone = getSkinTone(variant);
  const hairColor = variant % 2 ? '#1D1620' : '#3A2317';
  const beard =
    'M18-70C30-10 70 22 112 14 130 4 150 6 160 20L130 36 158 46C168 110 130 140 84 130 20 112-6 40-2-70Z';
  return [
    defineGradient('fade', hairColor, skinTone),
    drawEllipse(0, -20, 310, 310, light),
    fillPath(
      'M-112 220C-92 130-96 70-124 20-200-110-130-215 0-215 90-215 134-170 140-105 142-92 136-84 142-72L174-22C178-8 160-4 150 0 160 40 156 100 120 108L62 112 66 220Z',
      skinTone,
    ),
    fillPath(
      'M-112 44C-190-70-170-190-40-210L96-170 84-126 48-112 24-50H-30C-50 0-80 34-112 44Z',
      'url(#fade)',
    ),
    fillPath(
      'M-148-140C-130-220-40-236 40-240 100-246 150-262 166-236 176-200 150-170 124-156 40-170-60-166-148-140Z',
      hairColor,
    ),
    strokePath('M-90-182C-20-208 80-196 140-228M-30-180C30-186 100-176 146-202', '#ffffff30', 4),
    variant % 3 === 2 ? strokePath('M128 34L153 32', '#00000040', 5) : fillPath(beard, hairColor),
    drawEllipse(-18, -44, 25, 38, skinTone) + strokePath('M-12-62C-34-66-32-30-16-26', '#00000030', 5),
    strokePath('M92-102L132-100', hairColor, 9) + strokePath('M96-72Q108-62 122-70', hairColor, 5),
    fillPath('M-320 400C-290 270-190 220-112 180L74 196C170 240 250 300 280 400Z', accent),
    strokePath('M-102 172L64 190', '#ffffff', 26),
  ].join('');
}
