import { getDocumentAsync } from 'expo-document-picker';

/** Also runs in Node, where `file.uri` is a data URL. */
export async function uploadFileWithFetch({ url, file, headers, signal, onProgress }) {
  const body = new FormData();
  body.append('file', await (await fetch(file.uri)).blob(), file.name ?? 'upload');
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  onProgress(1);
  return { status: response.status, headers: response.headers, body: await response.text() };
}

export const browserFiles = {
  uploadFile: uploadFileWithFetch,
  pickDocument: async () => (await getDocumentAsync()).assets?.[0],
  async shareDownload({ url, headers, fileName }) {
    const href = URL.createObjectURL(await (await fetch(url, { headers })).blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  // The browser keeps photos in object URLs, which end with the page.
  retainFile: async (uri) => uri,
  hasFile: () => true,
  deleteFile() {},
  eraseAccountFiles: async () => {},
};
