import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

async function compressPhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

async function compressPickerResult(result) {
  const uris = [];
  // Sequential, because a low-end phone cannot hold several decoded camera images.
  for (const asset of result?.assets ?? []) uris.push(await compressPhoto(asset));
  return uris;
}

export const devicePhotos = {
  /** The system's photo picker needs no permission, so only the camera can be denied. */
  async requestPermission(source) {
    return source === 'library' || (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  /** Resolves to the URIs of compressed JPEG files; to none if the member cancels. */
  async pickPhotos(source, maxCount) {
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    return compressPickerResult(result);
  },

  /** Resolves to the photos taken before Android ended the process behind the camera. */
  async recoverPendingPhotos() {
    return compressPickerResult(await ImagePicker.getPendingResultAsync());
  },
};
