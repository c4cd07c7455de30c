import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { isInRegion, scaleRegion } from '../../utils/mapGeometry';
import { buildPinIndex, findPinGroups } from '../../utils/pinClusters';
import { OriginMarker } from './OriginMarker';
import { PinGroupMarker } from './PinGroupMarker';

/** Returns the TileMap markers of `origin` and `pins`, for a map of `region` that is as wide as the window. */
export function useMarkers({ pins, origin, region, selectedIds, onGroupPress }) {
  const { width } = useWindowDimensions();
  const pinIndex = useMemo(() => buildPinIndex(pins), [pins]);
  const pinMarkers = findPinGroups(pinIndex, region, width).map((group) => ({
    key: `${group.pins[0].id}:${group.pins.length}`,
    lat: group.lat,
    lng: group.lng,
    content: (
      <PinGroupMarker group={group} isSelected={group.pins.some((pin) => selectedIds.includes(pin.id))} />
    ),
    onPress: () => onGroupPress(group),
  }));

  // MapLibre gives a press to the oldest marker under it, so the origin would make a pin on top of it inert.
  const originRegion = scaleRegion({ ...region, ...origin }, MIN_TOUCH_SIZE / width);
  const isOriginCovered = pinMarkers.some((marker) => isInRegion(marker, originRegion));
  return isOriginCovered
    ? pinMarkers
    : [{ key: 'origin', ...origin, content: <OriginMarker /> }, ...pinMarkers];
}
