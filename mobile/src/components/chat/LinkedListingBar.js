import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { getLinkedListingPath } from '../../utils/conversationAccess';
import { LISTING_KIND_ICONS } from '../../utils/listingKindIcons';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function LinkedListingBar({ conversation }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { listing } = conversation;
  const listingPath = getLinkedListingPath(conversation);
  const openListing = listingPath ? () => router.push(listingPath) : undefined;
  const Container = openListing ? Touchable : View;
  return (
    <Container
      onPress={openListing}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <IconTile icon={LISTING_KIND_ICONS[listing.kind]} tone={listing.isVisible ? 'accent' : 'neutral'} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {listing.title ?? t('common:removedListing')}
        </Text>
        <Text variant="footnote" color="onSurfaceVariant">
          {listing.isVisible ? t(`trade:kind.${listing.kind}`) : t('conversation.listingEnded')}
        </Text>
      </Column>
      {openListing && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
