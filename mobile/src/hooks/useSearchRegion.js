import { computeDistanceKm } from '@chairwell/common/distance.js';
import { useEffect, useRef, useState } from 'react';
import { buildRegion } from '../utils/mapGeometry';

const MARGIN_FACTOR = 1.08;
// The fraction of the radius by which the map's centre must move to count as another area.
const MIN_PAN_RATIO = 0.25;

/** Tracks the visible `region` of the map at `mapRef`, and moves it when the search circle changes. */
export function useSearchRegion({ lat, lng, radiusKm }) {
  const mapRef = useRef(null);
  const hasMountedRef = useRef(false);
  const searchRegion = buildRegion({ lat, lng }, radiusKm * MARGIN_FACTOR);
  const [region, setRegion] = useState(searchRegion);

  useEffect(() => {
    if (hasMountedRef.current) {
      mapRef.current.showRegion(buildRegion({ lat, lng }, radiusKm * MARGIN_FACTOR));
    }
    hasMountedRef.current = true;
  }, [lat, lng, radiusKm]);

  const hasPanned = computeDistanceKm(searchRegion, region) > radiusKm * MIN_PAN_RATIO;
  return { mapRef, searchRegion, region, setRegion, hasPanned };
}
