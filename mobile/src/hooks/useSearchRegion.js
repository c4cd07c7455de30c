import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isInRegion, scaleRegion } from '../utils/mapGeometry';
import { buildResultRegions } from '../utils/resultRegions';

// The map shows another area once the search origin leaves this central fraction of it.
const CENTER_FRACTION = 0.25;

/** Tracks the visible `region` of the map at `mapRef`, and moves it to the nearest `pins` of each new search. */
export function useSearchRegion({ criteria, pins, isLoading }) {
  const mapRef = useRef(null);
  const hasMountedRef = useRef(false);
  const { nearestRegion, fullRegion } = buildResultRegions(criteria, pins);
  const [region, setRegion] = useState(nearestRegion);
  const searchKey = JSON.stringify(criteria);

  // `nearestRegion` is not a dependency of the effect, so that a refetch does not undo the user's pan.
  const showNearestRegion = useEffectEvent(() => mapRef.current.showRegion(nearestRegion));
  useEffect(() => {
    if (hasMountedRef.current && !isLoading) {
      showNearestRegion();
    }
    hasMountedRef.current = true;
  }, [searchKey, isLoading]);

  const hasPanned = !isInRegion(criteria, scaleRegion(region, CENTER_FRACTION));
  return { mapRef, nearestRegion, fullRegion, region, setRegion, hasPanned };
}
