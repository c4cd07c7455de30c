import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { OfflineBanner } from './OfflineBanner';

export function Screen({ header, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {header}
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
