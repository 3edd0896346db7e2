import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { camera } from './camera';

const mockFileSizes = new Map();
const mockDirectories = new Set();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function Directory(...segments) {
    const uri = segments.join('/');
    this.exists = mockDirectories.has(uri);
    this.delete = () => mockDirectories.delete(uri);
  },
  File: function File(uri) {
    this.size = mockFileSizes.get(uri) ?? 500_000;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const CANCELED_RESULT = { canceled: true, assets: null };

function createPickerResult(uri = 'file:///cache/photo.heic') {
  return { canceled: false, assets: [{ uri, width: 0, height: 0, type: 'image' }] };
}

/** Makes the manipulator decode an image of that size. A saved file's URI names what was saved. */
function stubDecodedImage(width, height) {
  let renderedWidth = width;
  const context = {
    release: jest.fn(),
    resize(size) {
      renderedWidth = size.width;
      return context;
    },
    renderAsync: async () => ({
      width: renderedWidth,
      height: (height * renderedWidth) / width,
      release() {},
      saveAsync: async ({ format, compress }) => ({
        uri: `file:///cache/${renderedWidth}-${compress}.${format}`,
      }),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFileSizes.clear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult());
});

test('a refused permission is reported without opening the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  expect(await camera.takePhoto()).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('closing the camera is a cancellation', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELED_RESULT);

  expect(await camera.takePhoto()).toEqual({ status: 'cancelled' });
});

test.each(['photo.heic', 'photo.png', 'photo.jpg'])(
  '%s is re-encoded as a JPEG even when it is small',
  async (fileName) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(
      createPickerResult(`file:///${fileName}`),
    );
    stubDecodedImage(800, 600);

    expect(await camera.pickPhoto()).toEqual({
      status: 'picked',
      uri: 'file:///cache/800-0.85.jpeg',
    });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(`file:///${fileName}`);
  },
);

test('a 20 megapixel photo is scaled to 5 megapixels', async () => {
  stubDecodedImage(4000, 5000);

  expect((await camera.pickPhoto()).uri).toBe('file:///cache/2000-0.85.jpeg');
});

test('a long, narrow receipt keeps its width', async () => {
  stubDecodedImage(800, 6000);

  expect((await camera.pickPhoto()).uri).toBe('file:///cache/800-0.85.jpeg');
});

test('the quality drops until the file is at most 3 MB', async () => {
  stubDecodedImage(2000, 2500);
  mockFileSizes.set('file:///cache/2000-0.85.jpeg', 3_145_729);
  mockFileSizes.set('file:///cache/2000-0.6.jpeg', 3_145_728);

  expect((await camera.pickPhoto()).uri).toBe('file:///cache/2000-0.6.jpeg');
});

test('a photo that cannot fit in 3 MB is refused, and its memory released', async () => {
  const context = stubDecodedImage(2000, 2500);
  for (const quality of [0.85, 0.6, 0.35]) {
    mockFileSizes.set(`file:///cache/2000-${quality}.jpeg`, 4_000_000);
  }

  await expect(camera.pickPhoto()).rejects.toThrow('photo exceeds 3145728 bytes');
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('the photo that a killed app left is recovered', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult());
  stubDecodedImage(800, 600);

  expect(await camera.getPendingPhoto()).toEqual({
    status: 'picked',
    uri: 'file:///cache/800-0.85.jpeg',
  });
});

test.each([null, CANCELED_RESULT, { code: 'ERR_FAILED_TO_READ', message: 'Failed to read' }])(
  'a pending result of %j has no photo',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingPhoto()).toEqual({ status: 'cancelled' });
  },
);

test('deleting the cached photos leaves the rest of the cache', async () => {
  ['ImagePicker', 'ImageManipulator', 'fonts'].forEach((name) =>
    mockDirectories.add(`file:///cache/${name}`),
  );

  await camera.deleteCachedPhotos();

  expect([...mockDirectories]).toEqual(['file:///cache/fonts']);
});
