import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Renders only the markers. A test reads the other props, and pans by firing the `regionChange` event. */
export function TileMap({ ref, markers, isInteractive, ...mapProps }) {
  useImperativeHandle(ref, () => ({ showRegion: mapProps.onRegionChange }));
  return (
    <View testID={isInteractive ? 'interactive-map' : 'static-map'} {...mapProps}>
      {markers.map(({ key, content, onPress }) => (
        <View key={key} onPress={onPress}>
          {content}
        </View>
      ))}
    </View>
  );
}
