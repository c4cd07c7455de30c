import { LISTING_KINDS } from '@chairwell/common/enums/listingEnums.js';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSearchState } from '../../hooks/useSearch';
import { radius, spacing } from '../../theme';
import { NotificationBell } from '../notification/NotificationBell';
import { Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { KeywordField } from './KeywordField';
import { OriginPill } from './OriginPill';

/** Always has three rows, which leaves room for results. On a narrow screen, the origin replaces the heading. */
export function HomeHeader() {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrowScreen = useIsNarrowScreen();
  const { kind, updateSearch } = useSearchState();
  return (
    <LinearGradient
      colors={[colors.headerGradientStart, colors.headerGradientEnd]}
      style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
    >
      <Row style={styles.topRow}>
        <Text
          variant="display"
          role="heading"
          style={isNarrowScreen ? styles.screenReaderOnly : styles.heading}
        >
          {t(`heading.${kind}`)}
        </Text>
        {isNarrowScreen && <OriginPill />}
        <NotificationBell fill="surface" />
      </Row>
      <KeywordField />
      <Row>
        <View style={styles.kinds}>
          <SegmentedControl
            label={t('kindLabel')}
            fill="surface"
            options={LISTING_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={kind}
            onChange={(value) => updateSearch({ kind: value })}
          />
        </View>
        {!isNarrowScreen && <OriginPill />}
      </Row>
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
  heading: { flex: 1 },
  kinds: { flex: 1, minWidth: 160 },
  screenReaderOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
