import { pipeline } from 'node:stream/promises';

/** Streams a file from `openMediaFile` as the response body. */
export async function sendMediaFile(response, { stream, mime, sizeBytes }) {
  response.type(mime);
  if (sizeBytes) {
    // The PDF viewer needs the length to detect an interrupted download.
    response.set('Content-Length', String(sizeBytes));
  }
  try {
    await pipeline(stream, response);
  } catch (error) {
    // Clients cancel image requests routinely, for example while a list scrolls.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE' && error.code !== 'ERR_STREAM_UNABLE_TO_PIPE') {
      throw error;
    }
  } finally {
    stream.destroy();
  }
}
