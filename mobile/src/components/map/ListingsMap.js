import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useListingPins } from '../../hooks/useListingPins';
import { useSearchRegion } from '../../hooks/useSearchRegion';
import { spacing } from '../../theme';
import { isInRegion, wrapLongitude } from '../../utils/mapGeometry';
import { Column } from '../ui/Layout';
import { BaseMap } from './BaseMap';
import { MapNotice } from './MapNotice';
import { PanActions } from './PanActions';
import { PinsStatus } from './PinsStatus';
import { SelectedPinsPanel } from './SelectedPinsPanel';
import { useMarkers } from './useMarkers';

const CIRCLE_FILL_ALPHA = '08';

/** Shows the results of `criteria`, the query of GET /listings, on a map as wide as the window. */
export function ListingsMap({ criteria, onSearchArea }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { kind, lat, lng, radiusKm } = criteria;
  const origin = { lat, lng };
  const pinsQuery = useListingPins(criteria);
  const pins = pinsQuery.data?.items ?? [];
  const { mapRef, nearestRegion, fullRegion, region, setRegion, hasPanned } = useSearchRegion({
    criteria,
    pins,
    isLoading: pinsQuery.isLoading,
  });
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedPins = pins.filter((pin) => selectedIds.includes(pin.id));
  const circleStyle = {
    fillColor: colors.primary + CIRCLE_FILL_ALPHA,
    strokeColor: colors.accent,
    strokeWidth: 1.5,
  };

  function handleGroupPress(group) {
    setSelectedIds(group.expandedRegion ? [] : group.pins.map((pin) => pin.id));
    if (group.expandedRegion) {
      mapRef.current.showRegion(group.expandedRegion);
    }
  }

  function handleSearchArea() {
    setSelectedIds([]);
    onSearchArea({ lat: region.lat, lng: wrapLongitude(region.lng) });
  }

  const markers = useMarkers({ pins, origin, region, selectedIds, onGroupPress: handleGroupPress });
  return (
    <BaseMap
      ref={mapRef}
      initialRegion={nearestRegion}
      circle={{ ...origin, radiusKm, ...circleStyle }}
      markers={markers}
      onRegionChange={setRegion}
      style={styles.map}
    >
      <Column gap="sm" style={styles.controls}>
        {hasPanned && (
          <PanActions
            onSearchArea={handleSearchArea}
            onRecenter={() => mapRef.current.showRegion(nearestRegion)}
          />
        )}
        {!hasPanned && !pins.every((pin) => isInRegion(pin, region)) && (
          <MapNotice
            tone="accent"
            icon="expand-outline"
            message={t('showAll', { listingCount: pins.length })}
            onPress={() => mapRef.current.showRegion(fullRegion)}
          />
        )}
        <PinsStatus query={pinsQuery} kind={kind} />
      </Column>
      {selectedPins.length > 0 && (
        <SelectedPinsPanel pins={selectedPins} origin={origin} onClose={() => setSelectedIds([])} />
      )}
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { alignItems: 'center', padding: spacing.sm, pointerEvents: 'box-none' },
});
