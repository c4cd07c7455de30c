/** Increment after any change to the tiles' appearance, because clients cache a tile's URL indefinitely. */
export const TILE_VERSION = 'v1';

export const MAX_TILE_ZOOM = 13;
export const TILE_SIZE_PIXELS = 512;
export const TILE_SIZE_POINTS = 256;

export const TILE_THEMES = {
  light: {
    land: '#F6F2E8',
    water: '#B3D3E8',
    countyBorder: '#D6CFBF',
    regionBorder: '#B9B2C4',
    countryBorder: '#8F8AA3',
    majorLabel: '#1E293B',
    minorLabel: '#556176',
    postalCodeLabel: '#6F6450',
  },
  dark: {
    land: '#1A2E48',
    water: '#071322',
    countyBorder: '#334C6B',
    regionBorder: '#4A6282',
    countryBorder: '#7186A3',
    majorLabel: '#F1F5F9',
    minorLabel: '#B6C2D2',
    postalCodeLabel: '#93A5BD',
  },
};
