/** Increment after any change to the tiles' appearance, because clients cache a tile's URL indefinitely. */
export const TILE_VERSION = 'v1';

export const MAX_TILE_ZOOM = 13;
export const TILE_SIZE_PIXELS = 512;
export const TILE_SIZE_POINTS = 256;

export const TILE_THEMES = {
  light: {
    land: '#F7F4EC',
    builtUpArea: '#F0E7D6',
    water: '#B3D3E8',
    countyBorder: '#DDD6C8',
    regionBorder: '#B9B2C4',
    countryBorder: '#8F8AA3',
    majorLabel: '#1E293B',
    minorLabel: '#556176',
  },
  dark: {
    land: '#15263C',
    builtUpArea: '#1C314C',
    water: '#071322',
    countyBorder: '#2B425E',
    regionBorder: '#4A6282',
    countryBorder: '#7186A3',
    majorLabel: '#F1F5F9',
    minorLabel: '#A9B8CC',
  },
};
