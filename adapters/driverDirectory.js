import { Directory, File, Paths } from 'expo-file-system';

/**
 * Addresses the files of each driver under `name` in the documents directory. Paths are resolved on
 * every call, because iOS moves that directory when the app is updated.
 */
export function createDriverDirectory(name) {
  const getDirectory = (driverId) => new Directory(Paths.document, name, driverId);
  return {
    getFile: (driverId, fileName) => new File(getDirectory(driverId), fileName),
    create(driverId) {
      getDirectory(driverId).create({ intermediates: true, idempotent: true });
    },
    delete(driverId) {
      const directory = getDirectory(driverId);
      if (directory.exists) directory.delete();
    },
  };
}
