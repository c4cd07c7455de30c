import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import logoImage from '../../../assets/logo.png';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { LanguagePicker } from './LanguagePicker';

// On a shorter screen the logo is beside the wordmark, so that Create account is visible without scrolling.
const MIN_REGULAR_HEIGHT = 760;

export function WelcomeBanner() {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const LogoLayout = isCompact ? Row : Column;
  return (
    <View>
      <Column gap="xs" style={[styles.brand, { backgroundColor: colors.navy }]}>
        <LanguagePicker />
        <LogoLayout gap="sm" style={styles.centered}>
          <Image
            source={logoImage}
            accessibilityLabel=""
            style={isCompact ? styles.compactLogo : styles.logo}
          />
          <Text variant="wordmark" color="onNavy" role="heading" allowFontScaling={false}>
            {t('common:appName')}
          </Text>
        </LogoLayout>
        <Text color="onNavyVariant" align="center">
          {t('welcome.tagline')}
        </Text>
      </Column>
      <Svg width="100%" height={120} viewBox="0 0 100 120" preserveAspectRatio="none" aria-hidden>
        <Path d="M0 1H100V84Q50 140 0 112Z" fill={colors.primary} />
        <Path d="M0 0H100V8Q62 52 0 36Z" fill={colors.navy} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  centered: { alignItems: 'center' },
  logo: { width: 72, height: 72 },
  compactLogo: { width: 40, height: 40 },
});
