// Each map library is linked only on the platform whose TileMap adapter imports it. On Android,
// react-native-maps would add the Google Maps SDK.
module.exports = {
  dependencies: {
    'react-native-maps': { platforms: { android: null } },
    '@maplibre/maplibre-react-native': { platforms: { ios: null } },
  },
};
