import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

// Cache subdirectories in which Expo modules leave copies of the member's files.
const PRIVATE_CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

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

  async eraseAccountFiles() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const directoryName of PRIVATE_CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
