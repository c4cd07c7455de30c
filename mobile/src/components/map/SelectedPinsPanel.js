import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, shadows, spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PinListingCard } from './PinListingCard';

// Each rendered card makes a request, so few are rendered beyond the visible ones.
const RENDER_BATCH_SIZE = 3;

/** Lists the cards of `pins` over the map. It is not a Sheet, because a modal would cover the opened listing. */
export function SelectedPinsPanel({ pins, origin, onClose }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.divider }]}>
      <Row style={styles.header}>
        <Text variant="bodyStrong" role="heading" style={styles.title}>
          {t(`selection.${pins[0].kind}`, { count: pins.length })}
        </Text>
        <IconButton icon="close" fill="transparent" label={t('common:actions.close')} onPress={onClose} />
      </Row>
      <FlatList
        key={pins[0].id}
        data={pins}
        renderItem={({ item }) => <PinListingCard pin={item} origin={origin} />}
        initialNumToRender={RENDER_BATCH_SIZE}
        maxToRenderPerBatch={RENDER_BATCH_SIZE}
        windowSize={5}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.xxl,
    maxHeight: '72%',
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.lg,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  title: { flex: 1 },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
