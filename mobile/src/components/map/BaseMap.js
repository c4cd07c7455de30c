import { TILE_THEMES, TILE_VERSION } from '@chairwell/common/mapTiles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '../../theme';
import { Text } from '../ui/Text';

/** The platform's TileMap with the tiles of the current theme and the data credits. `children` overlay it. */
export function BaseMap({ markers = [], isInteractive = true, style, children, ...tileMapProps }) {
  const { t } = useTranslation('map');
  const { colors, colorScheme } = useTheme();
  const { adapters, apiUrl } = useServices();
  const { TileMap } = adapters;
  const tileSet = {
    id: `${TILE_VERSION}-${colorScheme}`,
    urlTemplate: `${apiUrl}/tiles/${TILE_VERSION}/${colorScheme}/{z}/{x}/{y}.png`,
    backgroundColor: TILE_THEMES[colorScheme].land,
  };

  return (
    <View style={[styles.container, { backgroundColor: tileSet.backgroundColor }, style]}>
      <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
        <TileMap tileSet={tileSet} markers={markers} isInteractive={isInteractive} {...tileMapProps} />
      </View>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.credits, { backgroundColor: colors.surface }]}
      >
        {t('credits')}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  credits: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radius.sm,
    fontSize: 9,
  },
});
