import Pdf from 'react-native-pdf';

const FIT_WIDTH_POLICY = 0;

/** `source` is `{ uri, headers }`. It is not read from the cache, so the server checks access each time. */
export function PdfViewer({ source, loadingIndicator, onError, style }) {
  return (
    <Pdf
      source={source}
      // The default, true, disables TLS certificate validation.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      renderActivityIndicator={() => loadingIndicator}
      onError={onError}
      style={style}
    />
  );
}
