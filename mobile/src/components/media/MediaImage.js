import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaSource } from '../../hooks/useMediaSource';
import { Icon } from '../ui/Icon';

const FADE_DURATION_MS = 150;

/**
 * Shows `fallback`, or else `fallbackIcon`, until the image loads and when `mediaId` is null. Without a
 * `label`, the image is decorative.
 */
export function MediaImage({
  mediaId,
  size,
  fallback,
  fallbackIcon = 'image-outline',
  label,
  style,
  ...imageProps
}) {
  const { colors } = useTheme();
  const source = useMediaSource(mediaId, size);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.frame, { backgroundColor: colors.accentContainer }, style]} {...accessibilityProps}>
      {fallback ?? <Icon name={fallbackIcon} size={28} color="accent" />}
      {mediaId && (
        <Image
          // expo-image does not repeat a failed request, so it is remounted when the connection returns.
          key={hasFailed && isOnline}
          onError={() => setHasFailed(true)}
          source={source}
          recyclingKey={mediaId}
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` leaves drags to the carousel, gallery or sortable grid around the image.
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'box-only' },
});
