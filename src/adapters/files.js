import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

const RETAINED_DIRECTORY = new Directory(Paths.document, 'retained');
// Expo modules leave copies of the member's files in these cache subdirectories.
const ACCOUNT_DIRECTORIES = [
  RETAINED_DIRECTORY,
  ...['ImagePicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name)),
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
