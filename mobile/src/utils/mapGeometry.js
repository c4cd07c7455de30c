import { KM_PER_LATITUDE_DEGREE } from '@chairwell/common/distance.js';
import { TILE_SIZE_POINTS } from '@chairwell/common/mapTiles.js';

// A region is a map's visible area: `{ lat, lng, latSpan, lngSpan }`, in degrees.

const MAX_MERCATOR_LATITUDE = 85;
const CIRCLE_SEGMENT_COUNT = 96;

function clampLatitude(lat) {
  return Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
}

/** Returns the equivalent of `lng` between -180 and 180. A map reports others past the antimeridian. */
export function wrapLongitude(lng) {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the region that contains the circle of `radiusKm` around the point. */
export function buildRegion({ lat, lng }, radiusKm) {
  const centerLat = clampLatitude(lat);
  const latSpan = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return { lat: centerLat, lng, latSpan, lngSpan: latSpan / Math.cos((centerLat * Math.PI) / 180) };
}

/** Returns `[west, south, east, north]`. */
export function getRegionBounds({ lat, lng, latSpan, lngSpan }) {
  return [
    lng - lngSpan / 2,
    clampLatitude(lat - latSpan / 2),
    lng + lngSpan / 2,
    clampLatitude(lat + latSpan / 2),
  ];
}

export function convertBoundsToRegion({ lat, lng }, [west, south, east, north]) {
  const lngSpan = east >= west ? east - west : east + 360 - west;
  return { lat, lng, latSpan: north - south, lngSpan };
}

export function scaleRegion(region, factor) {
  return { ...region, latSpan: region.latSpan * factor, lngSpan: region.lngSpan * factor };
}

export function isInRegion({ lat, lng }, region) {
  return (
    Math.abs(lat - region.lat) <= region.latSpan / 2 &&
    Math.abs(wrapLongitude(lng - region.lng)) <= region.lngSpan / 2
  );
}

/** Returns the fractional tile zoom at which `region` fills a map that is `mapWidth` points wide. */
export function getRegionZoom(region, mapWidth) {
  return Math.log2((360 * mapWidth) / (region.lngSpan * TILE_SIZE_POINTS));
}

/** Returns a GeoJSON polygon that approximates the circle. */
export function buildCirclePolygon({ lat, lng, radiusKm }) {
  const { latSpan, lngSpan } = buildRegion({ lat, lng }, radiusKm);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return [lng + (lngSpan / 2) * Math.cos(angle), lat + (latSpan / 2) * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}
