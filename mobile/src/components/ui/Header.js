import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { navigateBack } from '../../utils/navigation';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

/** `actions` are IconButtons. Pass `actionCount` when there are several, to keep the title centred. */
export function Header({ title, hasBackButton = true, onBack = navigateBack, actions, actionCount = 1 }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sideSize = { width: actionCount * MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Row style={sideSize}>
        {hasBackButton && <IconButton icon="arrow-back" label={t('actions.back')} onPress={() => onBack()} />}
      </Row>
      <Text
        variant="heading"
        role={title ? 'heading' : undefined}
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Row style={[styles.actions, sideSize]}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg - spacing.xxs, paddingBottom: spacing.sm },
  title: { flex: 1 },
  actions: { justifyContent: 'flex-end', gap: 0 },
});
