export const PALETTES = [
  {
    wall: '#F4DCC6',
    light: '#FFF6EA',
    middle: '#DE9A72',
    accent: '#B4532F',
    dark: '#3B2A25',
    leaf: '#4F7357',
  },
  {
    wall: '#CFDFD0',
    light: '#F6F8EE',
    middle: '#8FB09A',
    accent: '#C9843E',
    dark: '#20372F',
    leaf: '#35644A',
  },
  {
    wall: '#F6D5D8',
    light: '#FFF4F2',
    middle: '#E497A5',
    accent: '#A63A5C',
    dark: '#402231',
    leaf: '#4C7A62',
  },
  {
    wall: '#C9DBE8',
    light: '#F3F8FB',
    middle: '#7FA3C0',
    accent: '#D2693A',
    dark: '#17293F',
    leaf: '#3B6F62',
  },
  {
    wall: '#F7E2AC',
    light: '#FFFAEB',
    middle: '#E5B04F',
    accent: '#1F6F6B',
    dark: '#2E2A22',
    leaf: '#55783F',
  },
  {
    wall: '#DDD3EC',
    light: '#F9F5FF',
    middle: '#A893CC',
    accent: '#5E4396',
    dark: '#281F3D',
    leaf: '#4B7566',
  },
  {
    wall: '#E7DFD3',
    light: '#FCF9F4',
    middle: '#BCA58A',
    accent: '#8C2F2B',
    dark: '#22201F',
    leaf: '#56704C',
  },
];

export const GOLD = '#D5A544';

const SKIN_TONES = ['#E9B995', '#B87A52', '#F3CFB3', '#8A5636'];

export function getSkinTone(variant) {
  return SKIN_TONES[variant % SKIN_TONES.length];
}
