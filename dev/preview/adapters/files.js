async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

export const files = {
  createUploadPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),

  // A browser has no document directory. Unlike an object URL, a data URL is still valid after a reload.
  async copyToDocuments(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(uri));
    await new Promise((resolve) => reader.addEventListener('loadend', resolve));
    return reader.result;
  },

  resolveDocumentUri: (storedUri) => storedUri,

  deleteFile: async () => {},

  deleteAccountFiles: async () => {},

  async shareRemoteFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
};
