import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { durations, radius, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { SheetContent } from './SheetContent';
import { Text } from './Text';

/** A bottom sheet, open while it is mounted. `children` scroll, and `actions` are pinned below them. */
export function Sheet({ title, onClose, actions, isFullHeight, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle } = useSheetMotion(onClose);
  const heightStyle = isFullHeight ? styles.fill : styles.shrinkable;
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Animated.View exiting={SlideOutDown.duration(durations.short)} style={heightStyle}>
        <Animated.View
          style={[
            styles.panel,
            heightStyle,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            motionStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <Row style={styles.header}>
                <Text variant="heading" role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('actions.close')} onPress={() => onClose()} />
              </Row>
            </View>
          </GestureDetector>
          <SheetContent>{children}</SheetContent>
          {actions && (
            <Column gap="sm" style={[styles.actions, { borderColor: colors.divider }]}>
              {actions}
            </Column>
          )}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  shrinkable: { flexShrink: 1 },
  panel: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  fill: { flex: 1 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.full,
    opacity: 0.5,
  },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
