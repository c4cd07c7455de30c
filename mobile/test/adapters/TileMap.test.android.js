import { computeDistanceKm } from '@chairwell/common/distance.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TileMap } from '../../src/adapters/TileMap';
import { buildTileMapProps } from '../support/tileMapProps';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Map: 'Map',
  Marker: 'Marker',
}));

function renderMap(overrides) {
  const props = buildTileMapProps(overrides);
  const nativeCamera = { fitBounds: jest.fn() };
  render(<TileMap {...props} />, { createNodeMock: () => nativeCamera });
  return { ...props, nativeCamera };
}

function getNativeView(type) {
  return screen.UNSAFE_getByType(type);
}

test('the map style has the tile set as its only source', () => {
  const { tileSet } = renderMap();

  expect(getNativeView('Map').props.mapStyle).toEqual({
    version: 8,
    sources: { tiles: { type: 'raster', tiles: [tileSet.urlTemplate], tileSize: 256, maxzoom: 13 } },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': tileSet.backgroundColor } },
      { id: 'tiles', type: 'raster', source: 'tiles' },
    ],
  });
});

test('the camera starts at the west, south, east and north bounds of initialRegion', () => {
  renderMap();

  expect(getNativeView('Camera').props.initialViewState).toEqual({ bounds: [-98, 29.5, -96, 30.5] });
});

test.each([true, false])('isInteractive %s sets panning and zooming', (isInteractive) => {
  renderMap({ isInteractive });

  expect(getNativeView('Map').props).toMatchObject({ dragPan: isInteractive, touchZoom: isInteractive });
});

test('an interactive map cannot be rotated or tilted', () => {
  renderMap({ isInteractive: true });

  expect(getNativeView('Map').props).toMatchObject({ touchRotate: false, touchPitch: false });
});

test('the circle is a closed polygon whose vertices are radiusKm from its centre', () => {
  const { circle } = renderMap();

  const [ring] = getNativeView('GeoJSONSource').props.data.coordinates;

  expect(ring.at(-1)).toEqual(ring[0]);
  ring.forEach(([lng, lat]) => expect(computeDistanceKm(circle, { lat, lng })).toBeCloseTo(16, 1));
});

test('a marker has its longitude first, its content and its press handler', () => {
  const [{ content, onPress }] = renderMap().markers;

  expect(getNativeView('Marker').props).toEqual({ lngLat: [-97.2, 30.1], children: content, onPress });
});

test.each([
  { area: 'Texas', lng: -98, bounds: [-100, 30, -96, 32] },
  { area: 'the antimeridian', lng: 179, bounds: [177, 30, -179, 32] },
])('the end of a pan to $area reports the region', ({ lng, bounds }) => {
  const { onRegionChange } = renderMap();

  fireEvent(getNativeView('Map'), 'regionDidChange', { nativeEvent: { center: [lng, 31], bounds } });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 31, lng, latSpan: 2, lngSpan: 4 });
});

test('showRegion fits the camera to the bounds of the region', () => {
  const { ref, nativeCamera } = renderMap();

  ref.current.showRegion({ lat: 31, lng: -98, latSpan: 2, lngSpan: 4 });

  expect(nativeCamera.fitBounds).toHaveBeenCalledWith([-100, 30, -96, 32], { duration: 400, easing: 'ease' });
});
