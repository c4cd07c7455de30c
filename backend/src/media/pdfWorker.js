import { readFile } from 'node:fs/promises';
import { getResolvedPDFJS } from 'unpdf';

const { getDocument, VerbosityLevel } = await getResolvedPDFJS();

/** A linearized or incrementally saved PDF has several end markers, so one must follow the last object. */
function isPdfTruncated(bytes) {
  const lastObjectOffset = Math.max(bytes.lastIndexOf(' 0 obj'), bytes.lastIndexOf('endobj'));
  return bytes.lastIndexOf('%%EOF') <= lastObjectOffset;
}

/** Returns `{ name, message }` of the error that prevents opening the PDF, or null. */
export default async function findPdfError({ filePath }) {
  const bytes = await readFile(filePath);
  // PDF.js opens a truncated file without an error.
  if (isPdfTruncated(bytes)) {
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
