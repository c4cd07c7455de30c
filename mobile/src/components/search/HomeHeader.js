import { LISTING_KINDS } from '@chairwell/common/enums/listingEnums.js';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useSearchState } from '../../hooks/useSearch';
import { radius, spacing } from '../../theme';
import { NotificationBell } from '../notification/NotificationBell';
import { Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { KeywordField } from './KeywordField';
import { OriginPill } from './OriginPill';

// On a shorter screen, the results need the heading's space.
const MIN_HEIGHT_WITH_HEADING = 780;

export function HomeHeader() {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { kind, updateSearch } = useSearchState();
  const isShortScreen = height / fontScale < MIN_HEIGHT_WITH_HEADING;
  return (
    <LinearGradient
      colors={[colors.headerGradientStart, colors.headerGradientEnd]}
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      <Row style={styles.topRow}>
        <OriginPill />
        <NotificationBell fill="surface" />
      </Row>
      <Text variant="display" role="heading" style={isShortScreen && styles.screenReaderOnly}>
        {t(`heading.${kind}`)}
      </Text>
      <KeywordField />
      <SegmentedControl
        label={t('kindLabel')}
        fill="surface"
        options={LISTING_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={(value) => updateSearch({ kind: value })}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  topRow: { justifyContent: 'space-between' },
  screenReaderOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
