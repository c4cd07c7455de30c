import 'leaflet/dist/leaflet.css';
import { MAX_TILE_ZOOM } from '@chairwell/common/mapTiles.js';
import { convertBoundsToRegion, getRegionBounds } from '@chairwell/mobile/src/utils/mapGeometry';
import Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
  zoomSnap: 0,
  minZoom: 2,
  maxZoom: MAX_TILE_ZOOM + 1,
};

function showRegion(map, region) {
  const [west, south, east, north] = getRegionBounds(region);
  map.fitBounds(Leaflet.latLngBounds([south, west], [north, east]));
}

/** Returns an effect's cleanup function. */
function addLayer(map, layer) {
  layer.addTo(map);
  return () => layer.remove();
}

function TileLayer({ map, urlTemplate }) {
  useEffect(
    () => addLayer(map, Leaflet.tileLayer(urlTemplate, { maxNativeZoom: MAX_TILE_ZOOM })),
    [map, urlTemplate],
  );
  return null;
}

function CircleLayer({ map, lat, lng, radiusKm, fillColor, strokeColor, strokeWidth }) {
  useEffect(() => {
    const style = { fillColor, fillOpacity: 1, color: strokeColor, weight: strokeWidth, interactive: false };
    return addLayer(map, Leaflet.circle([lat, lng], { radius: radiusKm * 1000, ...style }));
  }, [map, lat, lng, radiusKm, fillColor, strokeColor, strokeWidth]);
  return null;
}

function MarkerLayer({ map, marker: { lat, lng, content, onPress } }) {
  const [element] = useState(() => document.createElement('div'));
  const zIndexOffset = onPress ? 1000 : 0;
  useEffect(() => {
    const icon = Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] });
    return addLayer(map, Leaflet.marker([lat, lng], { icon, zIndexOffset, keyboard: false }));
  }, [map, element, lat, lng, zIndexOffset]);
  return createPortal(
    <div onClick={onPress} style={{ width: 'max-content', transform: 'translate(-50%, -50%)' }}>
      {content}
    </div>,
    element,
  );
}

export function TileMap({ ref, tileSet, initialRegion, circle, markers, onRegionChange }) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);

  useImperativeHandle(ref, () => ({ showRegion: (region) => map && showRegion(map, region) }));

  const showInitialRegion = useEffectEvent((leafletMap) => showRegion(leafletMap, initialRegion));
  const handleMoveEnd = useEffectEvent(({ target }) => {
    const bounds = target.getBounds().toBBoxString().split(',').map(Number);
    onRegionChange?.(convertBoundsToRegion(target.getCenter(), bounds));
  });

  useEffect(() => {
    const leafletMap = Leaflet.map(containerRef.current, MAP_OPTIONS).on('moveend', (event) =>
      handleMoveEnd(event),
    );
    showInitialRegion(leafletMap);
    setMap(leafletMap);
    return () => leafletMap.remove();
  }, []);

  return (
    <div ref={containerRef} style={{ height: '100%', background: tileSet.backgroundColor }}>
      {map && <TileLayer map={map} urlTemplate={tileSet.urlTemplate} />}
      {map && circle && <CircleLayer map={map} {...circle} />}
      {map && markers.map((marker) => <MarkerLayer key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
