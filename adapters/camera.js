import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_PHOTO_BYTES = 3 * 1024 * 1024;
// A limit on area, because one on the longer edge would make a long receipt too narrow to read.
const MAX_PIXEL_COUNT = 5_000_000;
const JPEG_QUALITIES = [0.85, 0.6, 0.35];
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };
// The picker and the manipulator write their results to these cache directories on both platforms.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

async function saveWithinLimit(image) {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if (new File(uri).size <= MAX_PHOTO_BYTES) return uri;
  }
  throw new Error(`photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
}

/** Re-encodes the image at `uri` as a JPEG of at most 3 MB, upright and without its EXIF data. */
async function createJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The size comes from the decoded image, because the picker may report it as 0.
    image = await context.renderAsync();
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
    if (scale < 1) {
      const fullImage = image;
      image = await context.resize({ width: Math.floor(fullImage.width * scale) }).renderAsync();
      fullImage.release();
    }
    return await saveWithinLimit(image);
  } finally {
    // A decoded photo takes tens of megabytes, which the garbage collector does not see.
    image?.release();
    context.release();
  }
}

async function convertPickerResult(result) {
  if (!result?.assets) return { status: 'cancelled' };
  return { status: 'picked', uri: await createJpeg(result.assets[0].uri) };
}

/** Each method that gets a photo resolves to {status: 'picked', uri}, {status: 'cancelled'} or {status: 'denied'}. */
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

  /** Deletes the app's temporary copy of every photo that was taken or picked. */
  async deleteCachedPhotos() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
