import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';

const PIN_SIZE = 40;

/** Overlays a map, with the pin's tip at the map's centre. */
export function AddressPin() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Icon name="location" size={PIN_SIZE} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingBottom: PIN_SIZE, pointerEvents: 'none' },
});
