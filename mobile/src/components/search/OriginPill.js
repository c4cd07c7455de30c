import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useOwnProfile } from '../../hooks/useProfile';
import { useSearchState } from '../../hooks/useSearch';
import { MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../theme';
import { LocationSheet } from '../location/LocationSheet';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function OriginPill() {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const { data: profile } = useOwnProfile();
  const { origin, updateSearch } = useSearchState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = origin ? origin.label || t('origin.mapArea') : profile?.placeLabel || t('origin.profile');

  function handleProfileSelect() {
    setIsSheetOpen(false);
    updateSearch({ origin: null });
  }

  return (
    <>
      <Touchable
        aria-label={t('origin.change', { location: label })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <Icon name="location" size={18} color="accent" />
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isSheetOpen && (
        <LocationSheet
          title={t('origin.title')}
          biasCoordinates={profile}
          onSelect={(location) => updateSearch({ origin: location })}
          onClose={() => setIsSheetOpen(false)}
        >
          <MenuRow
            icon="home-outline"
            tone="accent"
            label={t('origin.profile')}
            description={profile?.placeLabel}
            onPress={handleProfileSelect}
          />
        </LocationSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.sm,
  },
  label: { flexShrink: 1 },
});
