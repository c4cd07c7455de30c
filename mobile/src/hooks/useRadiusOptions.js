import { convertFromKm, convertToKm, RADIUS_OPTIONS } from '@chairwell/common/distance.js';
import { useFormatters } from './useFormatters';
import { useSettings } from './useSettings';

/**
 * Returns `{ value, label }` options, where `value` is in km and `label` is in the user's unit. The option that
 * reads the same as `currentRadiusKm` takes its value, so that 40 km selects "25 mi".
 */
export function useRadiusOptions(currentRadiusKm) {
  const { unit } = useSettings();
  const { formatDistance } = useFormatters();
  return RADIUS_OPTIONS.map((radius) => {
    const isCurrent = Math.round(convertFromKm(currentRadiusKm, unit)) === radius;
    const value = isCurrent ? currentRadiusKm : convertToKm(radius, unit);
    return { value, label: formatDistance(value) };
  });
}
