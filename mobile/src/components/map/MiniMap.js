import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius } from '../../theme';
import { buildRegion } from '../../utils/mapGeometry';
import { AddressPin } from './AddressPin';
import { BaseMap } from './BaseMap';

const VISIBLE_RADIUS_KM = 10;

export function MiniMap({ lat, lng }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('miniMap')}>
      <BaseMap
        key={`${lat},${lng}`}
        initialRegion={buildRegion({ lat, lng }, VISIBLE_RADIUS_KM)}
        isInteractive={false}
        style={[styles.map, { borderColor: colors.divider }]}
      >
        <AddressPin />
      </BaseMap>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 168, borderRadius: radius.md, borderWidth: StyleSheet.hairlineWidth },
});
