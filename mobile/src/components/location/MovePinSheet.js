import { computeDistanceKm } from '@chairwell/common/distance.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { radius } from '../../theme';
import { buildRegion, wrapLongitude } from '../../utils/mapGeometry';
import { AddressPin } from '../map/AddressPin';
import { BaseMap } from '../map/BaseMap';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DeviceLocationButton } from './DeviceLocationButton';

const VISIBLE_RADIUS_KM = 6;
// The address, country and time zone stay as they are, so the point must stay near them.
const MAX_MOVE_DISTANCE_KM = 50;
const MAP_HEIGHT_RATIO = 0.42;

/** Moves the point of `location` by panning the map under a fixed pin. Calls `onMove({ lat, lng })`. */
export function MovePinSheet({ location, onMove, onClose }) {
  const { t } = useTranslation('location');
  const { showSuccess } = useToast();
  const { height } = useWindowDimensions();
  const mapRef = useRef(null);
  const [point, setPoint] = useState({ lat: location.lat, lng: location.lng });

  function isNearAddress(coordinates) {
    return computeDistanceKm(location, coordinates) <= MAX_MOVE_DISTANCE_KM;
  }

  function confirmPoint(coordinates) {
    onClose();
    onMove(coordinates);
  }

  function handleLocate(coordinates) {
    if (isNearAddress(coordinates)) {
      confirmPoint(coordinates);
      showSuccess(t('movePin.located'));
    } else {
      mapRef.current.showRegion(buildRegion(coordinates, VISIBLE_RADIUS_KM));
    }
  }

  const isTooFar = !isNearAddress(point);
  return (
    <Sheet
      title={t('movePin.title')}
      onClose={onClose}
      actions={
        <>
          {isTooFar && <Notice role="alert" tone="warning" message={t('movePin.tooFar')} />}
          <Button label={t('movePin.confirm')} disabled={isTooFar} onPress={() => confirmPoint(point)} />
        </>
      }
    >
      <Text color="onSurfaceVariant">{t('movePin.instructions')}</Text>
      <BaseMap
        ref={mapRef}
        initialRegion={buildRegion(point, VISIBLE_RADIUS_KM)}
        onRegionChange={({ lat, lng }) => setPoint({ lat, lng: wrapLongitude(lng) })}
        style={[styles.map, { height: height * MAP_HEIGHT_RATIO }]}
      >
        <AddressPin />
      </BaseMap>
      <DeviceLocationButton isExact fallbackHint={t('movePin.dragInstead')} onLocate={handleLocate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.md },
});
