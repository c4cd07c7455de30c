import { MAX_TILE_ZOOM, TILE_SIZE_POINTS } from '@chairwell/common/mapTiles.js';
import Supercluster from 'supercluster';
import { getRegionBounds, getRegionZoom, scaleRegion } from './mapGeometry';

// About the width of a pay label, so that pins do not overlap.
const CLUSTER_RADIUS_POINTS = 60;
// Groups beyond the edges are included, so that they are already there during a pan.
const OVERSCAN_FACTOR = 3;

export function buildPinIndex(pins) {
  const index = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_TILE_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/**
 * Returns the groups of pins around `region`, each `{ lat, lng, pins, expandedRegion }`. `expandedRegion` is the
 * region in which the group splits, or null for a single pin and for pins that no zoom separates.
 */
export function findPinGroups(pinIndex, region, mapWidth) {
  const zoom = getRegionZoom(region, mapWidth);
  const clusterZoom = Math.min(Math.round(zoom), MAX_TILE_ZOOM);
  const bounds = getRegionBounds(scaleRegion(region, OVERSCAN_FACTOR));
  return pinIndex.getClusters(bounds, clusterZoom).map(({ id, geometry, properties }) => {
    const [lng, lat] = geometry.coordinates;
    if (!properties.cluster) {
      return { lat, lng, pins: [properties.pin], expandedRegion: null };
    }
    const pins = pinIndex.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin);
    const expansionZoom = pinIndex.getClusterExpansionZoom(id);
    const expandedRegion = scaleRegion({ ...region, lat, lng }, 2 ** (zoom - expansionZoom));
    return { lat, lng, pins, expandedRegion: expansionZoom <= MAX_TILE_ZOOM ? expandedRegion : null };
  });
}
