import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_PHOTO_BYTES = 3 * 1024 * 1024;
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITIES = [0.85, 0.6, 0.35];
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

/** Re-encodes `asset` as a JPEG of at most 3 MB. That applies its orientation and drops its EXIF. */
async function createJpeg(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_EDGE_PIXELS) {
    context.resize({ [asset.width > asset.height ? 'width' : 'height']: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if (new File(uri).size <= MAX_PHOTO_BYTES) return uri;
  }
  throw new Error(`photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
}

async function convertPickerResult(result) {
  if (!result?.assets) return { status: 'cancelled' };
  return { status: 'picked', uri: await createJpeg(result.assets[0]) };
}

/** Each method resolves to {status: 'picked', uri}, {status: 'cancelled'} or {status: 'denied'}. */
export const camera = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return convertPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  /** The system photo picker needs no permission. */
  async pickPhoto() {
    return convertPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },

  /** Recovers the photo when Android killed the app while the camera or picker was open. */
  async getPendingPhoto() {
    return convertPickerResult(await ImagePicker.getPendingResultAsync());
  },
};
