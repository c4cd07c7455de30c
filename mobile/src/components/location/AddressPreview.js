import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountryName } from '../../hooks/useCountryName';
import { spacing } from '../../theme';
import { MiniMap } from '../map/MiniMap';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MovePinSheet } from './MovePinSheet';

/** Shows the point and the country that an address resolved to, and lets the user move the point. */
export function AddressPreview({ location, onChange }) {
  const { t } = useTranslation('location');
  const getCountryName = useCountryName();
  const [isMovingPin, setIsMovingPin] = useState(false);
  return (
    <Column gap="xs" style={styles.preview}>
      <MiniMap lat={location.lat} lng={location.lng} />
      <Row gap="xs">
        <Icon name="globe-outline" size={16} />
        <Text variant="footnote" color="onSurfaceVariant" style={styles.country}>
          {getCountryName(location.countryCode)}
        </Text>
        <Chip icon="move-outline" label={t('movePin.title')} onPress={() => setIsMovingPin(true)} />
      </Row>
      {isMovingPin && (
        <MovePinSheet
          location={location}
          onMove={(point) => onChange({ ...location, ...point })}
          onClose={() => setIsMovingPin(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: spacing.xs },
  country: { flex: 1 },
});
