import { encodeDataUri } from './dataUri';
import { createFakeDriverDirectory } from './driverDirectory';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', jpg: 'image/jpeg' };

export function createFakeDocumentFiles(storage) {
  const { writeUri, findUri, deleteAll, listPaths } = createFakeDriverDirectory(storage);
  const sharedFiles = [];
  return {
    async save(driverId, fileName, bytes) {
      const uri = encodeDataUri(bytes, MIME_TYPES[fileName.split('.').pop()]);
      await writeUri(driverId, fileName, uri);
      return uri;
    },
    async share(uri, mimeType) {
      sharedFiles.push({ uri, mimeType });
    },
    findUri,
    deleteAll,
    listPaths,
    sharedFiles,
  };
}
