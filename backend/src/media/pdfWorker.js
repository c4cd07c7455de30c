import { readFile } from 'node:fs/promises';
import { getResolvedPDFJS } from 'unpdf';

const { getDocument, VerbosityLevel } = await getResolvedPDFJS();

/** Returns `{ name, message }` of the error that prevents opening the PDF, or null. */
export default async function findPdfError({ filePath }) {
  const bytes = await readFile(filePath);
  // PDF.js repairs a truncated file, and a linearized file has an extra end marker near its start.
  if (bytes.lastIndexOf('%%EOF') <= bytes.lastIndexOf('endobj')) {
    return { name: 'TruncatedFile', message: 'no %%EOF marker follows the last object' };
  }
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    await document.getPage(1);
    return null;
  } catch ({ name, message }) {
    return { name, message };
  } finally {
    await loadingTask.destroy();
  }
}
