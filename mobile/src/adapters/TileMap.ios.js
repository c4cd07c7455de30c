import { MAX_TILE_ZOOM, TILE_SIZE_PIXELS } from '@chairwell/common/mapTiles.js';
import { secondsInHour } from 'date-fns/constants';
import { Paths } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, UrlTile } from 'react-native-maps';

// In metres. The native view reads an omitted limit as 0, so both are set.
const CAMERA_ZOOM_RANGE = { minCenterCoordinateDistance: 4000, maxCenterCoordinateDistance: 20_000_000 };

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function convertToNativeRegion(region) {
  return { ...convertToCoordinate(region), latitudeDelta: region.latSpan, longitudeDelta: region.lngSpan };
}

export function TileMap({ ref, tileSet, initialRegion, circle, markers, isInteractive, onRegionChange }) {
  const mapRef = useRef(null);

  useImperativeHandle(ref, () => ({
    showRegion: (region) => mapRef.current.animateToRegion(convertToNativeRegion(region)),
  }));

  function handleRegionChange({ latitude, longitude, latitudeDelta, longitudeDelta }) {
    onRegionChange?.({ lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(initialRegion)}
      cameraZoomRange={CAMERA_ZOOM_RANGE}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={handleRegionChange}
    >
      <UrlTile
        urlTemplate={tileSet.urlTemplate}
        shouldReplaceMapContent
        tileSize={TILE_SIZE_PIXELS}
        maximumNativeZ={MAX_TILE_ZOOM}
        // The cache is keyed by z/x/y alone, so each tile set needs its own directory.
        tileCachePath={`${Paths.cache.uri}map-tiles/${tileSet.id}`}
        // The library also caches the body of an HTTP error. A stale tile is shown while it is refreshed.
        tileCacheMaxAge={secondsInHour}
      />
      {circle && (
        <Circle
          center={convertToCoordinate(circle)}
          radius={circle.radiusKm * 1000}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={circle.strokeWidth}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={convertToCoordinate(marker)}
          zIndex={marker.onPress ? 1 : 0}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
