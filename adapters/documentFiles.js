import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDriverDirectory } from './driverDirectory';

const documents = createDriverDirectory('documents');

const TEMPORARY_FILE_NAME = 'download.partial';

const UNIFORM_TYPE_IDS = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

// Android's code, then iOS's.
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Writes beside the destination and then moves, so that a failed write leaves no partial file. */
function writeFile(driverId, path, bytes) {
  const temporaryFile = documents.getFile(driverId, TEMPORARY_FILE_NAME);
  const file = documents.getFile(driverId, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    temporaryFile.write(bytes);
    temporaryFile.moveSync(file, { overwrite: true });
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  return file.uri;
}

function deleteDirectory(driverId, directoryPath) {
  const directory = new Directory(documents.getFile(driverId, directoryPath).uri);
  if (directory.exists) directory.delete();
}

/** Downloaded files, addressed by driver and relative path. `bytes` is a Uint8Array. */
export const documentFiles = {
  /** Writes a file and returns its URI. */
  save: async (driverId, path, bytes) => writeFile(driverId, path, bytes),

  /** Makes the file at `path` inside `directoryPath` the only one there, and returns its URI. */
  async replace(driverId, directoryPath, path, bytes) {
    deleteDirectory(driverId, directoryPath);
    return writeFile(driverId, `${directoryPath}/${path}`, bytes);
  },

  /** Returns the current URI of a saved file, or null when there is none. */
  async findUri(driverId, path) {
    const file = documents.getFile(driverId, path);
    return file.exists ? file.uri : null;
  },

  share: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] }),

  /** Copies a saved file to a directory that the user picks. Returns false if they cancel. */
  async copyToPickedDirectory(uri) {
    try {
      await new File(uri).copy(await Directory.pickDirectoryAsync(), { overwrite: true });
      return true;
    } catch (error) {
      if (PICKER_CANCELLED_CODES.includes(error.code)) return false;
      throw error;
    }
  },

  deleteDirectory: async (driverId, directoryPath) => deleteDirectory(driverId, directoryPath),

  deleteAll: async (driverId) => documents.delete(driverId),
};
