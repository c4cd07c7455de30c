import { useEffect, useEffectEvent, useState } from 'react';

async function downloadToObjectUrl({ uri, headers }) {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
}

/** Shows the PDF in the browser's own viewer. */
export function PdfViewer({ source, loadingIndicator, onError }) {
  const [objectUrl, setObjectUrl] = useState(null);
  const loadDocument = useEffectEvent(() => downloadToObjectUrl(source).then(setObjectUrl, onError));

  useEffect(() => {
    loadDocument();
  }, [source.uri]);

  if (!objectUrl) {
    return loadingIndicator;
  }
  return <iframe title="PDF" src={`${objectUrl}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
