import { shareAsync } from 'expo-sharing';

import { createDriverDirectory } from './driverDirectory';

const documents = createDriverDirectory('documents');

const UNIFORM_TYPE_IDS = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

/** Downloaded files, addressed by driver and file name. */
export const documentFiles = {
  /** Writes `bytes` (a Uint8Array) and returns the URI. A failed write leaves no partial file. */
  async save(driverId, fileName, bytes) {
    documents.create(driverId);
    const temporaryFile = documents.getFile(driverId, 'download.partial');
    const file = documents.getFile(driverId, fileName);
    temporaryFile.write(bytes);
    temporaryFile.moveSync(file, { overwrite: true });
    return file.uri;
  },

  /** Returns the current URI of a saved file, or null when there is none. */
  async findUri(driverId, fileName) {
    const file = documents.getFile(driverId, fileName);
    return file.exists ? file.uri : null;
  },

  /** Opens the share sheet, which also offers to save the file. */
  share: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] }),

  deleteAll: async (driverId) => documents.delete(driverId),
};
