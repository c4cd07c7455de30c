import sharp from 'sharp';
import { drawInterior } from './interiors.js';
import { MOTIFS_BY_PROFESSION } from './motifs/index.js';
import { PALETTES } from './palettes.js';
import { drawBox, drawEllipse, fillPath, strokePath, transformShape } from './shapes.js';

function getPalette(variant) {
  return PALETTES[variant % PALETTES.length];
}

function renderJpeg(width, height, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

export function renderInterior(businessType, variant) {
  return renderJpeg(1200, 900, drawInterior(businessType, getPalette(variant), variant));
}

export function renderPortfolioPhoto(profession, variant) {
  const palette = getPalette(variant);
  const motif = MOTIFS_BY_PROFESSION[profession](palette, variant);
  return renderJpeg(
    800,
    800,
    drawBox(0, 0, 800, 800, palette.wall) + transformShape(motif, { x: 400, y: 400 }),
  );
}

export function renderAvatar({ skinTone, hasLongHair }, variant) {
  const { wall, accent, dark } = getPalette(variant);
  const shapes = [
    drawBox(0, 0, 400, 400, wall),
    drawBox(108, 66, 184, hasLongHair ? 270 : 140, dark, 88),
    drawEllipse(200, 420, 150, 120, accent),
    drawBox(172, 250, 56, 80, skinTone, 28),
    drawEllipse(200, 190, 74, 90, skinTone),
    fillPath('M120 180C110 60 290 60 280 180 255 160 235 140 225 122 200 150 160 160 120 180Z', dark),
    drawEllipse(172, 195, 6, 7, dark) + drawEllipse(228, 195, 6, 7, dark),
    strokePath('M180 234Q200 252 220 234', dark, 5),
  ];
  return renderJpeg(400, 400, shapes.join(''));
}
