import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documentFiles } from './documentFiles';

// expo-file-system runs against the in-memory native module that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DRIVER_ID = 'driver-1';
const OTHER_DRIVER_ID = 'driver-2';
const BYTES = new Uint8Array([1, 2, 3]);

function listDriverEntries() {
  return new Directory(Paths.document, 'documents', DRIVER_ID).list().map(({ name }) => name);
}

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await documentFiles.deleteAll(DRIVER_ID);
  await documentFiles.deleteAll(OTHER_DRIVER_ID);
});

describe('save', () => {
  test('writes the bytes under the file name', async () => {
    const uri = await documentFiles.save(DRIVER_ID, 'a.pdf', BYTES);

    expect(new File(uri).bytesSync()).toEqual(BYTES);
    expect(listDriverEntries()).toEqual(['a.pdf']);
  });

  test('leaves no file when the write fails part of the way', async () => {
    const writeFile = File.prototype.write;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writePartially(bytes) {
      writeFile.call(this, bytes.slice(0, 1));
      throw new Error('no space left on device');
    });

    await expect(documentFiles.save(DRIVER_ID, 'a.pdf', BYTES)).rejects.toThrow('no space left');

    expect(listDriverEntries()).toEqual([]);
  });
});

describe('replace', () => {
  test('deletes the earlier file of the directory', async () => {
    await documentFiles.replace(DRIVER_ID, 'statements/1', 'v1/a.pdf', BYTES);

    const uri = await documentFiles.replace(DRIVER_ID, 'statements/1', 'v2/a.pdf', BYTES);

    expect(await documentFiles.findUri(DRIVER_ID, 'statements/1/v1/a.pdf')).toBeNull();
    expect(await documentFiles.findUri(DRIVER_ID, 'statements/1/v2/a.pdf')).toBe(uri);
  });

  test('keeps the files of other directories', async () => {
    const uri = await documentFiles.replace(DRIVER_ID, 'statements/1', 'a.pdf', BYTES);

    await documentFiles.replace(DRIVER_ID, 'statements/2', 'b.pdf', BYTES);

    expect(await documentFiles.findUri(DRIVER_ID, 'statements/1/a.pdf')).toBe(uri);
  });
});

test("deleteAll deletes one driver's files only", async () => {
  await documentFiles.save(DRIVER_ID, 'a.pdf', BYTES);
  const otherUri = await documentFiles.save(OTHER_DRIVER_ID, 'a.pdf', BYTES);

  await documentFiles.deleteAll(DRIVER_ID);

  expect(await documentFiles.findUri(DRIVER_ID, 'a.pdf')).toBeNull();
  expect(await documentFiles.findUri(OTHER_DRIVER_ID, 'a.pdf')).toBe(otherUri);
});

test.each([
  ['application/pdf', 'com.adobe.pdf'],
  ['text/csv', 'public.comma-separated-values-text'],
])('share names %s for Android and iOS', async (mimeType, expectedUti) => {
  await documentFiles.share('file:///a', mimeType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///a', { mimeType, UTI: expectedUti });
});

describe('copyToPickedDirectory', () => {
  test('copies the file under its own name', async () => {
    const uri = await documentFiles.save(DRIVER_ID, 'a.pdf', BYTES);
    const pickedDirectory = new Directory(Paths.cache, 'picked');
    pickedDirectory.create({ intermediates: true });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);

    expect(await documentFiles.copyToPickedDirectory(uri)).toBe(true);

    expect(new File(pickedDirectory, 'a.pdf').bytesSync()).toEqual(BYTES);
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns false for %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createCodedError(code));

      expect(await documentFiles.copyToPickedDirectory('file:///a.pdf')).toBe(false);
    },
  );

  test('rejects for any other error', async () => {
    const error = createCodedError('ERR_MISSING_PERMISSION');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    await expect(documentFiles.copyToPickedDirectory('file:///a.pdf')).rejects.toBe(error);
  });
});
