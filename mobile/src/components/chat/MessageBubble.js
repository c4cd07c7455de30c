import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { getMessageText } from '../../utils/messageRows';
import { MediaImage } from '../media/MediaImage';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PHOTO_SIZE = 200;
const OWN_COLORS = { fill: 'primary', border: 'primary', color: 'onPrimary' };
const STATUS_COLORS = {
  received: { fill: 'surface', border: 'divider', color: 'onSurface' },
  failed: { fill: 'errorContainer', border: 'error', color: 'onSurface' },
};

export function MessageBubble({ row, senderName, onPress, onLongPress }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { body, mediaId, photoFile } = row.message;
  const { fill, border, color } = STATUS_COLORS[row.status] ?? OWN_COLORS;
  const tailStyle = row.status === 'received' ? styles.leftTail : styles.rightTail;
  const text = getMessageText(t, row.message);
  const isPhotoOnly = !body && Boolean(mediaId || photoFile);

  return (
    <Touchable
      aria-label={`${senderName}: ${text}`}
      accessibilityActions={[{ name: 'longpress', label: t('message.options') }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        row.isGroupEnd && tailStyle,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {photoFile ? (
        <Image source={photoFile.uri} accessibilityLabel="" style={styles.photo} />
      ) : (
        mediaId && <MediaImage mediaId={mediaId} size="thumbnail" style={styles.photo} />
      )}
      {!isPhotoOnly && (
        <Text color={color} style={[styles.text, !body && styles.placeholderText]}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '82%',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  leftTail: { borderBottomLeftRadius: radius.xs },
  rightTail: { borderBottomRightRadius: radius.xs },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  text: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  placeholderText: { fontStyle: 'italic' },
});
