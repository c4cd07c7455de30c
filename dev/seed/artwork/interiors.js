import {
  drawBarberPole,
  drawChair,
  drawLamp,
  drawMirror,
  drawPlant,
  drawShelf,
  drawTreatmentTable,
} from './furniture.js';
import { drawTattoo } from './motifs/bodyArtMotifs.js';
import { drawBox, drawEllipse, fillPath, repeatShape, transformShape } from './shapes.js';

// Interiors fill a 1200 x 900 canvas.

function drawStations(palette, variant) {
  const stationCount = 2 + (variant % 2);
  return repeatShape(stationCount, (index) => {
    const x = 600 + (index - (stationCount - 1) / 2) * 290;
    return (
      transformShape(drawLamp(palette), { x }) +
      transformShape(drawMirror(palette), { x, y: 520 }) +
      transformShape(drawChair(palette), { x, y: 790 })
    );
  });
}

function drawBarbershop(palette, variant) {
  const tiles = repeatShape(30, (index) => {
    const rowIndex = Math.floor(index / 10);
    return drawBox((index % 10) * 120 + (rowIndex % 2) * 60, 720 + rowIndex * 60, 60, 60, '#ffffff66');
  });
  return tiles + drawStations(palette, variant) + transformShape(drawBarberPole(), { x: 110, y: 440 });
}

function drawTattooStudio(palette, variant) {
  const frames = repeatShape(8, (index) => {
    const frame =
      drawBox(-82, -92, 164, 184, palette.dark, 4) +
      drawBox(-74, -84, 148, 168, palette.light) +
      transformShape(drawTattoo(palette, variant + index + Math.floor(index / 4)), { scale: 0.21 });
    return transformShape(frame, { x: 315 + (index % 4) * 190, y: 160 + Math.floor(index / 4) * 208 });
  });
  return frames + transformShape(drawTreatmentTable({ ...palette, light: palette.dark }), { x: 580, y: 800 });
}

function drawSpa(palette) {
  return [
    drawEllipse(600, 300, 210, 210, palette.light),
    drawEllipse(660, 240, 52, 52, palette.middle),
    fillPath('M402 370Q500 250 600 370T798 370A210 210 0 0 1 402 370Z', palette.leaf),
    transformShape(drawShelf(palette, 4), { x: 200, y: 330 }),
    transformShape(drawLamp(palette), { x: 960 }),
    transformShape(drawTreatmentTable(palette), { x: 580, y: 800 }),
  ].join('');
}

function drawNailShop(palette, variant) {
  const shelves = repeatShape(3, (index) =>
    transformShape(drawShelf(palette, 13, variant + index * 2), { x: 600, y: 170 + index * 120 }),
  );
  return (
    shelves +
    repeatShape(3, (index) =>
      transformShape(drawChair(palette), { x: 330 + index * 270, y: 800, scale: 0.95 }),
    )
  );
}

const FURNISHINGS_BY_TYPE = {
  salon: drawStations,
  barbershop: drawBarbershop,
  tattoo_studio: drawTattooStudio,
  spa: drawSpa,
  nail_shop: drawNailShop,
  other: drawSpa,
};

export function drawInterior(businessType, palette, variant) {
  return [
    drawBox(0, 0, 1200, 900, palette.wall),
    repeatShape(40, (index) => drawBox(index * 30, 550, 26, 170, '#ffffff55')),
    drawBox(0, 720, 1200, 180, palette.middle),
    FURNISHINGS_BY_TYPE[businessType](palette, variant),
    transformShape(drawPlant(palette), { x: 1090, y: 780 }),
  ].join('');
}
