import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const RETAINED_DIRECTORY = new Directory(Paths.document, 'retained');
const DOWNLOAD_DIRECTORY = new Directory(Paths.cache, 'downloads');
// Expo modules leave copies of the member's files in these cache subdirectories.
const ACCOUNT_DIRECTORIES = [
  RETAINED_DIRECTORY,
  DOWNLOAD_DIRECTORY,
  ...['DocumentPicker', 'ImagePicker', 'ImageManipulator'].map(
    (name) => new Directory(Paths.cache, name),
  ),
];

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const deviceFiles = {
  /** Sends `file` as the multipart field `file`. Resolves to `{status, headers, body}`. */
  uploadFile({ url, file, headers, signal, onProgress }) {
    return new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: file.mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
    });
  },

  /** Resolves to `{uri, name, size}`, or to undefined if the member cancels. */
  async pickDocument() {
    // File managers report inconsistent MIME types for CSV, so the server checks the content.
    return (await getDocumentAsync()).assets?.[0];
  },

  async shareDownload({ url, headers, fileName }) {
    DOWNLOAD_DIRECTORY.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(DOWNLOAD_DIRECTORY, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri);
  },

  /** Moves a file out of the cache, which the system may empty. Resolves to its new URI. */
  async retainFile(uri) {
    RETAINED_DIRECTORY.create({ idempotent: true });
    const file = new File(uri);
    await file.move(RETAINED_DIRECTORY);
    return file.uri;
  },

  hasFile: (uri) => new File(uri).exists,
  deleteFile: (uri) => deleteIfPresent(new File(uri)),

  async eraseAccountFiles() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    ACCOUNT_DIRECTORIES.forEach(deleteIfPresent);
  },
};
