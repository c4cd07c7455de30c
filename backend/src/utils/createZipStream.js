import { Readable } from 'node:stream';
import { Zip, ZipDeflate } from 'fflate';

async function* generateZipChunks(entries) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  for (const { path, readBytes } of entries) {
    // Level 0, because JPEGs and PDFs are already compressed, and compression would block the event loop.
    const file = new ZipDeflate(path, { level: 0 });
    zip.add(file);
    file.push(await readBytes(), true);
    yield* pendingChunks.splice(0);
  }
  zip.end();
  yield* pendingChunks;
}

/** Streams a ZIP archive of `entries`, each `{ path, readBytes }`, which are read one at a time. */
export function createZipStream(entries) {
  return Readable.from(generateZipChunks(entries), { objectMode: false });
}
