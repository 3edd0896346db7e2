import { File } from 'expo-file-system';

import { createDriverDirectory } from './driverDirectory';

const photos = createDriverDirectory('photos');

/** Photos that wait in the offline queue, addressed by driver and file name. */
export const photoFiles = {
  /** Copies the photo at `sourceUri` out of the cache directory, which the system may purge. */
  async save(driverId, fileName, sourceUri) {
    photos.create(driverId);
    await new File(sourceUri).copy(photos.getFile(driverId, fileName), { overwrite: true });
  },

  /** Returns the current URI of a saved photo, or null when there is none. */
  async findUri(driverId, fileName) {
    const file = photos.getFile(driverId, fileName);
    return file.exists ? file.uri : null;
  },

  /** Returns the value to append to a FormData to upload the JPEG at `uri`. */
  createUploadPart: (uri) => ({ uri, name: 'receipt.jpg', type: 'image/jpeg' }),

  async delete(driverId, fileName) {
    const file = photos.getFile(driverId, fileName);
    if (file.exists) file.delete();
  },

  deleteAll: async (driverId) => photos.delete(driverId),
};
