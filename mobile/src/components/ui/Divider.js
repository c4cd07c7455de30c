import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.divider }} />;
}
