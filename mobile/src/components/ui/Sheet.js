import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 180;

/** A bottom sheet, open while it is mounted. `children` scroll, and `actions` are pinned below them. */
export function Sheet({ title, onClose, actions, isFullHeight, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Animated.View
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <Text variant="heading" role="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {actions && (
          <Column gap="sm" style={[styles.actions, { borderColor: colors.divider }]}>
            {actions}
          </Column>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
