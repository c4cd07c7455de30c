import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, tones } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', size = 36, isRound }) {
  const { colors } = useTheme();
  const { color, fill } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  round: { borderRadius: radius.full },
});
