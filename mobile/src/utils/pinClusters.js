import { MAX_TILE_ZOOM, TILE_SIZE_POINTS } from '@chairwell/common/mapTiles.js';
import Supercluster from 'supercluster';
import { getRegionZoom, isInRegion, scaleRegion } from './mapGeometry';

const CLUSTER_RADIUS_POINTS = 44;
// A pay label is this much wider than tall. The index divides longitudes by it, so that it clusters in an ellipse.
const LABEL_ASPECT_RATIO = 2.5;
// Every TileMap zooms at least one level past the last tiles.
const MAX_CLUSTER_ZOOM = MAX_TILE_ZOOM + 1;
// Groups beyond the edges are included, so that they are already there during a pan.
const OVERSCAN_FACTOR = 3;
const WORLD_BOUNDS = [-180, -90, 180, 90];

export function buildPinIndex(pins) {
  const index = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng / LABEL_ASPECT_RATIO, pin.lat] },
    })),
  );
}

/**
 * Returns the groups of pins around `region`, each `{ lat, lng, pins, expandedRegion }`. `expandedRegion` is the
 * region in which the group splits, or null for a single pin and for pins that no zoom separates.
 */
export function findPinGroups(pinIndex, region, mapWidth) {
  const zoom = getRegionZoom(region, mapWidth);

  function buildGroup({ id, geometry, properties }) {
    const [scaledLng, lat] = geometry.coordinates;
    const lng = scaledLng * LABEL_ASPECT_RATIO;
    if (!properties.cluster) {
      return { lat, lng, pins: [properties.pin], expandedRegion: null };
    }
    const pins = pinIndex.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin);
    const expansionZoom = pinIndex.getClusterExpansionZoom(id);
    const expandedRegion = scaleRegion({ ...region, lat, lng }, 2 ** (zoom - expansionZoom));
    return { lat, lng, pins, expandedRegion: expansionZoom <= MAX_CLUSTER_ZOOM ? expandedRegion : null };
  }

  return pinIndex
    .getClusters(WORLD_BOUNDS, Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM))
    .map(buildGroup)
    .filter((group) => isInRegion(group, scaleRegion(region, OVERSCAN_FACTOR)));
}
