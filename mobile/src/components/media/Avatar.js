import { useTheme } from '../../context/ThemeContext';
import { radius } from '../../theme';
import { getInitials } from '../../utils/initials';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MediaImage } from './MediaImage';

export function Avatar({ mediaId, name, size = 48 }) {
  const { colors } = useTheme();
  const initials = getInitials(name ?? '');
  const fallback = initials ? (
    <Text
      variant="heading"
      color="warning"
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {initials}
    </Text>
  ) : (
    <Icon name="person-outline" size={size * 0.45} color="warning" />
  );
  return (
    <MediaImage
      mediaId={mediaId}
      size="thumbnail"
      fallback={fallback}
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        backgroundColor: colors.warningContainer,
      }}
    />
  );
}
