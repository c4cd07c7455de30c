import { MAX_TILE_ZOOM, TILE_SIZE_POINTS } from '@chairwell/common/mapTiles.js';
import { Camera, GeoJSONSource, Layer, Map as MapView, Marker } from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef } from 'react';
import { buildCirclePolygon, convertBoundsToRegion, getRegionBounds } from '../utils/mapGeometry';

const CAMERA_ANIMATION = { duration: 400, easing: 'ease' };

function buildMapStyle({ urlTemplate, backgroundColor }) {
  return {
    version: 8,
    sources: {
      tiles: { type: 'raster', tiles: [urlTemplate], tileSize: TILE_SIZE_POINTS, maxzoom: MAX_TILE_ZOOM },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      { id: 'tiles', type: 'raster', source: 'tiles' },
    ],
  };
}

export function TileMap({ ref, tileSet, initialRegion, circle, markers, isInteractive, onRegionChange }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    // The camera mounts after the map's first layout, and then starts at the latest `initialRegion`.
    showRegion: (region) => cameraRef.current?.fitBounds(getRegionBounds(region), CAMERA_ANIMATION),
  }));

  function handleRegionChange({ nativeEvent }) {
    const [lng, lat] = nativeEvent.center;
    onRegionChange?.(convertBoundsToRegion({ lat, lng }, nativeEvent.bounds));
  }

  return (
    <MapView
      mapStyle={buildMapStyle(tileSet)}
      // A SurfaceView ignores rounded corners and the animations of its parent.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      onRegionDidChange={handleRegionChange}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ bounds: getRegionBounds(initialRegion) }}
        maxZoom={MAX_TILE_ZOOM}
      />
      {circle && (
        <GeoJSONSource id="circle" data={buildCirclePolygon(circle)}>
          <Layer id="circle-fill" type="fill" paint={{ 'fill-color': circle.fillColor }} />
          <Layer
            id="circle-stroke"
            type="line"
            paint={{ 'line-color': circle.strokeColor, 'line-width': circle.strokeWidth }}
          />
        </GeoJSONSource>
      )}
      {markers.map(({ key, lat, lng, content, onPress }) => (
        <Marker key={key} lngLat={[lng, lat]} onPress={onPress}>
          {content}
        </Marker>
      ))}
    </MapView>
  );
}
