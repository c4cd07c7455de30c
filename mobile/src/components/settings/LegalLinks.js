import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLegalPages } from '../../hooks/useLegalPages';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PAGE_NAMES = ['terms', 'privacy'];

export function LegalLinks() {
  const { t } = useTranslation('settings');
  const openLegalPage = useLegalPages();
  return (
    <Column style={styles.container}>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('legal.agreement')}
      </Text>
      <Row canWrap style={styles.links}>
        {PAGE_NAMES.map((pageName) => (
          <Touchable key={pageName} role="link" onPress={() => openLegalPage(pageName)} style={styles.link}>
            <Text variant="label" color="accent">
              {t(`legal.${pageName}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
  links: { justifyContent: 'center', gap: 0 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
