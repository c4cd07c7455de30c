import { fileURLToPath } from 'node:url';
import { GlobalFonts } from '@napi-rs/canvas';
import { projectCoordinates } from './projectCoordinates.js';

// A server may have no system fonts.
for (const weight of ['500Medium', '600SemiBold']) {
  const fontUrl = import.meta.resolve(`@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`);
  GlobalFonts.registerFromPath(fileURLToPath(fontUrl), `Montserrat${weight}`);
}

const CITY_STYLES = [
  { minPopulation: 500_000, fontSize: 30, fontFamily: 'Montserrat600SemiBold', color: 'majorLabel' },
  { minPopulation: 75_000, fontSize: 24, fontFamily: 'Montserrat600SemiBold', color: 'minorLabel' },
  { minPopulation: 0, fontSize: 21, fontFamily: 'Montserrat500Medium', color: 'minorLabel' },
];
const POSTAL_CODE_STYLE = { fontSize: 18, fontFamily: 'Montserrat500Medium', color: 'postalCodeLabel' };

// The smallest population that is labelled at zoom 0, 1, 2 and so on.
const MIN_POPULATIONS = [9e6, 5e6, 2e6, 1e6, 300_000, 100_000, 40_000, 10_000, 3000, 1000, 0];
const MIN_DISTRICT_ZOOM = 10;
const MIN_POSTAL_CODE_ZOOM = 11;

// The font lacks glyphs for other scripts and for rare diacritics.
const DRAWABLE_NAME_PATTERN = /^[ -\u017fƠơƯưȘ-ț\u1ea0-\u1ef9‘’ʻ–]+$/;

function buildCityLabel(city) {
  const minZoom = MIN_POPULATIONS.findIndex((minPopulation) => city.population >= minPopulation);
  const styledPopulation = city.isDistrict ? 0 : city.population;
  return {
    text: DRAWABLE_NAME_PATTERN.test(city.name) ? city.name : city.asciiName,
    style: CITY_STYLES.find(({ minPopulation }) => styledPopulation >= minPopulation),
    minZoom: city.isDistrict ? MIN_DISTRICT_ZOOM : minZoom,
    hasDot: !city.isDistrict,
    ...projectCoordinates(city),
  };
}

function buildPostalCodeLabel(postalCode) {
  return {
    text: postalCode.code,
    style: POSTAL_CODE_STYLE,
    minZoom: MIN_POSTAL_CODE_ZOOM,
    ...projectCoordinates(postalCode),
  };
}

export function getLabelFont({ style }) {
  return `${style.fontSize}px ${style.fontFamily}`;
}

/** Returns every label, `{ text, style, minZoom, hasDot, worldX, worldY }`, highest priority first. */
export function buildMapLabels(cities, postalCodes) {
  const sortedCodes = postalCodes.toSorted((first, second) => (first.code < second.code ? -1 : 1));
  return [...cities.map(buildCityLabel), ...sortedCodes.map(buildPostalCodeLabel)];
}
