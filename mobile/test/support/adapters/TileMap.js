import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Renders each marker as a button. A test reads the other props, and pans with the `regionChange` event. */
export function TileMap({ ref, markers, isInteractive, onRegionChange, ...mapProps }) {
  useImperativeHandle(ref, () => ({ showRegion: onRegionChange }));
  return (
    <View
      testID={isInteractive ? 'interactive-map' : 'static-map'}
      onRegionChange={onRegionChange}
      {...mapProps}
    >
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
