import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useListingPins } from '../../hooks/useListingPins';
import { useSearchRegion } from '../../hooks/useSearchRegion';
import { radius, shadows, spacing } from '../../theme';
import { wrapLongitude } from '../../utils/mapGeometry';
import { buildPinIndex, findPinGroups } from '../../utils/pinClusters';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { BaseMap } from './BaseMap';
import { OriginMarker } from './OriginMarker';
import { PinGroupMarker } from './PinGroupMarker';
import { PinsStatus } from './PinsStatus';
import { SelectedPinsPanel } from './SelectedPinsPanel';

const CIRCLE_FILL_ALPHA = '0D';

/** Shows the results of `searchParams`, the query of GET /listings, on a map as wide as the window. */
export function ListingsMap({ searchParams, onSearchArea }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { kind, lat, lng, radiusKm } = searchParams;
  const pinsQuery = useListingPins(searchParams);
  const { mapRef, searchRegion, region, setRegion, hasPanned } = useSearchRegion(searchParams);
  const [selectedIds, setSelectedIds] = useState([]);

  const pins = pinsQuery.data?.items ?? [];
  const pinIndex = buildPinIndex(pins);
  const selectedPins = pins.filter((pin) => selectedIds.includes(pin.id));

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

  const pinMarkers = findPinGroups(pinIndex, region, width).map((group) => ({
    key: `${group.pins[0].id}:${group.pins.length}`,
    lat: group.lat,
    lng: group.lng,
    content: (
      <PinGroupMarker pins={group.pins} isSelected={group.pins.some((pin) => selectedIds.includes(pin.id))} />
    ),
    onPress: () => handleGroupPress(group),
  }));

  return (
    <BaseMap
      ref={mapRef}
      initialRegion={searchRegion}
      circle={{
        lat,
        lng,
        radiusKm,
        fillColor: colors.info + CIRCLE_FILL_ALPHA,
        strokeColor: colors.info,
        strokeWidth: 1.5,
      }}
      markers={[{ key: 'origin', lat, lng, content: <OriginMarker /> }, ...pinMarkers]}
      onRegionChange={setRegion}
      style={styles.map}
    >
      <Column gap="sm" style={styles.controls}>
        {hasPanned && (
          <Row>
            <Button
              icon="search"
              label={t('searchArea')}
              onPress={handleSearchArea}
              style={styles.searchButton}
            />
            <IconButton
              icon="locate-outline"
              fill="surface"
              label={t('recenter')}
              onPress={() => mapRef.current.showRegion(searchRegion)}
            />
          </Row>
        )}
        <PinsStatus query={pinsQuery} kind={kind} />
      </Column>
      {selectedPins.length > 0 && (
        <SelectedPinsPanel pins={selectedPins} origin={{ lat, lng }} onClose={() => setSelectedIds([])} />
      )}
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { alignItems: 'center', padding: spacing.md, pointerEvents: 'box-none' },
  searchButton: { flexShrink: 1, borderRadius: radius.full, boxShadow: shadows.lg },
});
