import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { MenuRow } from '../ui/MenuRow';

const KIND_ICONS = { job: 'briefcase-outline', rental: 'key-outline' };

export function LinkedListingBar({ conversation: { listing, role } }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const listingPath = role === 'owner' ? `/listings/${listing.id}/manage` : `/listings/${listing.id}`;
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <MenuRow
        icon={KIND_ICONS[listing.kind]}
        tone={listing.isVisible ? 'accent' : 'neutral'}
        label={listing.title ?? t('common:removedListing')}
        description={listing.isVisible ? t(`trade:kind.${listing.kind}`) : t('conversation.listingEnded')}
        onPress={listing.title ? () => router.push(listingPath) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
