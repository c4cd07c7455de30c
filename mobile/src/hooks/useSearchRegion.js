import { useEffect, useRef, useState } from 'react';
import { buildRegion, wrapLongitude } from '../utils/mapGeometry';

const MARGIN_FACTOR = 1.08;
// The fraction of the visible region by which the map's centre must move to count as another area.
const MIN_PAN_RATIO = 0.12;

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

  const panRatio = Math.hypot(
    (region.lat - lat) / region.latSpan,
    wrapLongitude(region.lng - lng) / region.lngSpan,
  );
  return { mapRef, searchRegion, region, setRegion, hasPanned: panRatio > MIN_PAN_RATIO };
}
