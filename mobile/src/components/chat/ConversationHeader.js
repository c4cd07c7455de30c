import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { getCounterpartPath } from '../../utils/conversationAccess';
import { navigateBack } from '../../utils/navigation';
import { Avatar } from '../media/Avatar';
import { ReportMenuButton } from '../moderation/ReportMenuButton';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ConversationHeader({ conversation }) {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const { counterpart } = conversation;
  const name = counterpart.name ?? t('common:deletedAccount');
  const counterpartPath = getCounterpartPath(conversation);
  const openCounterpart = counterpartPath ? () => router.push(counterpartPath) : undefined;
  const AvatarContainer = openCounterpart ? Touchable : View;

  // The name is outside the button, because screen readers ignore a heading inside one.
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon="arrow-back" label={t('common:actions.back')} onPress={navigateBack} />
      <AvatarContainer
        aria-label={openCounterpart && t('conversation.viewCounterpart', { name })}
        onPress={openCounterpart}
        style={styles.avatar}
      >
        <Avatar mediaId={counterpart.avatarMediaId} name={counterpart.name} size={40} />
      </AvatarContainer>
      <Text variant="heading" role="heading" numberOfLines={2} onPress={openCounterpart} style={styles.name}>
        {name}
      </Text>
      {!counterpart.isDeleted && (
        <ReportMenuButton targetType="user" targetId={counterpart.id} userId={counterpart.id} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg - spacing.xxs, paddingBottom: spacing.sm },
  avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1 },
});
