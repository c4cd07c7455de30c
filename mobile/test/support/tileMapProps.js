import { createRef } from 'react';
import { Text } from 'react-native';

/** Returns a value for every prop of the TileMap adapters. */
export function buildTileMapProps(overrides) {
  return {
    ref: createRef(),
    tileSet: {
      id: 'v1-dark',
      urlTemplate: 'https://chairwell.test/tiles/v1/dark/{z}/{x}/{y}.png',
      backgroundColor: '#1A2E48',
    },
    initialRegion: { lat: 30, lng: -97, latSpan: 1, lngSpan: 2 },
    circle: {
      lat: 30,
      lng: -97,
      radiusKm: 16,
      fillColor: '#F59E0B12',
      strokeColor: '#F59E0B',
      strokeWidth: 2,
    },
    markers: [{ key: 'pin', lat: 30.1, lng: -97.2, content: <Text>$25/hr</Text>, onPress: jest.fn() }],
    isInteractive: true,
    onRegionChange: jest.fn(),
    ...overrides,
  };
}
