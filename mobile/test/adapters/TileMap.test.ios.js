import { fireEvent, render, screen } from '@testing-library/react-native';
import { TileMap } from '../../src/adapters/TileMap';
import { buildTileMapProps } from '../support/tileMapProps';

jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///Caches/' } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

function renderMap(overrides) {
  const props = buildTileMapProps(overrides);
  const nativeMap = { animateToRegion: jest.fn() };
  render(<TileMap {...props} />, { createNodeMock: () => nativeMap });
  return { ...props, nativeMap };
}

function getNativeView(type) {
  return screen.UNSAFE_getByType(type);
}

test('the tiles replace Apple’s map', () => {
  renderMap();

  const { tileCachePath, tileCacheMaxAge, ...sourceProps } = getNativeView('UrlTile').props;

  expect(sourceProps).toEqual({
    urlTemplate: 'https://chairwell.test/tiles/v1/dark/{z}/{x}/{y}.png',
    shouldReplaceMapContent: true,
    tileSize: 512,
    maximumNativeZ: 13,
  });
});

test('the tiles are cached in the directory of their tile set', () => {
  renderMap();

  expect(getNativeView('UrlTile').props).toMatchObject({
    tileCachePath: 'file:///Caches/map-tiles/v1-dark',
    tileCacheMaxAge: 3600,
  });
});

test('the map uses MapKit, which is the default provider', () => {
  renderMap();

  expect(getNativeView('MapView').props).not.toHaveProperty('provider');
});

test('the map starts at initialRegion, with both zoom limits set', () => {
  renderMap();

  expect(getNativeView('MapView').props).toMatchObject({
    initialRegion: { latitude: 30, longitude: -97, latitudeDelta: 1, longitudeDelta: 2 },
    cameraZoomRange: { minCenterCoordinateDistance: 4000, maxCenterCoordinateDistance: 20_000_000 },
  });
});

test.each([true, false])('isInteractive %s sets panning and zooming', (isInteractive) => {
  renderMap({ isInteractive });

  expect(getNativeView('MapView').props).toMatchObject({
    scrollEnabled: isInteractive,
    zoomEnabled: isInteractive,
  });
});

test('an interactive map cannot be rotated or tilted', () => {
  renderMap({ isInteractive: true });

  expect(getNativeView('MapView').props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
});

test('the circle’s radius is in metres', () => {
  renderMap();

  expect(getNativeView('Circle').props).toMatchObject({
    center: { latitude: 30, longitude: -97 },
    radius: 16_000,
  });
});

test('a marker has its coordinate, content and press handler', () => {
  const [{ content, onPress }] = renderMap().markers;

  expect(getNativeView('Marker').props).toMatchObject({
    coordinate: { latitude: 30.1, longitude: -97.2 },
    children: content,
    onPress,
  });
});

test('the end of a pan reports the region', () => {
  const { onRegionChange } = renderMap();

  fireEvent(getNativeView('MapView'), 'regionChangeComplete', {
    latitude: 31,
    longitude: -98,
    latitudeDelta: 3,
    longitudeDelta: 4,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 31, lng: -98, latSpan: 3, lngSpan: 4 });
});

test('showRegion animates the map', () => {
  const { ref, nativeMap } = renderMap();

  ref.current.showRegion({ lat: 31, lng: -98, latSpan: 3, lngSpan: 4 });

  expect(nativeMap.animateToRegion).toHaveBeenCalledWith({
    latitude: 31,
    longitude: -98,
    latitudeDelta: 3,
    longitudeDelta: 4,
  });
});
