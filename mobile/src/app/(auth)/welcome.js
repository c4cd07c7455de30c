import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PasswordSignInForm } from '../../components/auth/PasswordSignInForm';
import { WelcomeBanner } from '../../components/auth/WelcomeBanner';
import { LegalLinks } from '../../components/settings/LegalLinks';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useTheme } from '../../context/ThemeContext';

export default function WelcomeScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Screen header={<View style={{ height: insets.top, backgroundColor: colors.navy }} />}>
      {isFocused && <StatusBar style="light" />}
      <ScrollContent bounces={false} style={styles.content}>
        <WelcomeBanner />
        <PasswordSignInForm />
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
});
