import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const ROLE_ICONS = { pro: 'cut-outline', owner: 'storefront-outline' };

export function RoleCard({ role, disabled, onPress }) {
  const { t } = useTranslation('auth');
  return (
    <Card disabled={disabled} onPress={onPress} style={styles.card}>
      <Row gap="lg">
        <IconTile icon={ROLE_ICONS[role]} tone="accent" size={64} />
        <Column isFlexible>
          <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t(`common:roles.${role}`)}
          </Text>
          <Text variant="label" color="accent">
            {t(`roleChoice.${role}.goal`)}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
      <Text color="onSurfaceVariant">{t(`roleChoice.${role}.description`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radius.xl },
});
