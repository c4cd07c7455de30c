import { View } from 'react-native';

/** Exposes its props, so that a test can read `source` and fire `error`. */
export function PdfViewer({ source, onError }) {
  return <View testID="pdf-viewer" source={source} onError={onError} />;
}
