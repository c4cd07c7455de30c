import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PasswordSignInForm } from '../../components/auth/PasswordSignInForm';
import { WelcomeBanner } from '../../components/auth/WelcomeBanner';
import { LegalLinks } from '../../components/settings/LegalLinks';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/ThemeContext';
import { radius, shadows, spacing } from '../../theme';

export default function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Screen header={<View style={{ height: insets.top, backgroundColor: colors.navy }} />}>
      {isFocused && <StatusBar style="light" />}
      <ScrollContent bounces={false} style={styles.content}>
        <WelcomeBanner />
        <Card style={styles.panel}>
          <PasswordSignInForm />
        </Card>
        <Row canWrap style={styles.footer}>
          <Text color="onSurfaceVariant">{t('welcome.newUser')}</Text>
          <Button
            variant="ghost"
            label={t('welcome.createAccount')}
            onPress={() => router.push('/create-account')}
            style={styles.footerButton}
          />
        </Row>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  panel: {
    marginHorizontal: spacing.lg,
    marginTop: -72,
    padding: spacing.xl,
    borderRadius: radius.panel,
    boxShadow: shadows.lg,
  },
  footer: { justifyContent: 'center', gap: 0, marginTop: spacing.sm },
  footerButton: { paddingHorizontal: spacing.sm },
});
