import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { navigateBack } from '../../utils/navigation';
import { Avatar } from '../media/Avatar';
import { ReportMenuButton } from '../moderation/ReportMenuButton';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ConversationHeader({ conversation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { counterpart, listing, role } = conversation;
  const counterpartPath =
    role === 'pro' ? `/businesses/${listing.businessId}` : `/profiles/${counterpart.id}`;
  const openCounterpart = counterpart.name ? () => router.push(counterpartPath) : undefined;
  const Identity = openCounterpart ? Touchable : View;

  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon="arrow-back" label={t('actions.back')} onPress={navigateBack} />
      <Identity onPress={openCounterpart} style={styles.identity}>
        <Avatar mediaId={counterpart.avatarMediaId} name={counterpart.name} size={40} />
        <Text variant="heading" numberOfLines={2} style={styles.name}>
          {counterpart.name ?? t('deletedAccount')}
        </Text>
      </Identity>
      {!counterpart.isDeleted && (
        <ReportMenuButton targetType="user" targetId={counterpart.id} userId={counterpart.id} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg - spacing.xxs, paddingBottom: spacing.sm },
  identity: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
});
