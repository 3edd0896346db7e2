import { encodeDataUri } from './dataUri';
import { createFakeDriverDirectory } from './driverDirectory';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', jpg: 'image/jpeg' };

/** `sharedFiles` and `copiedFiles` record {fileName, uri} for each file that left the app. */
export function createFakeDocumentFiles(storage) {
  const { writeUri, findUri, deleteAll, listPaths } = createFakeDriverDirectory(storage);
  const sharedFiles = [];
  const copiedFiles = [];

  async function save(driverId, path, bytes) {
    const uri = encodeDataUri(bytes, MIME_TYPES[path.split('.').pop()]);
    await writeUri(driverId, path, uri);
    return uri;
  }

  const deleteDirectory = (driverId, directoryPath) => deleteAll(`${driverId}/${directoryPath}`);

  async function describeFile(uri) {
    for (const path of listPaths()) {
      if ((await storage.getItem(path)) === uri) return { fileName: path.split('/').pop(), uri };
    }
    throw new Error('uri does not name a saved file');
  }

  return {
    save,
    async replace(driverId, directoryPath, path, bytes) {
      await deleteDirectory(driverId, directoryPath);
      return save(driverId, `${directoryPath}/${path}`, bytes);
    },
    async share(uri, mimeType) {
      sharedFiles.push({ ...(await describeFile(uri)), mimeType });
    },
    async copyToPickedDirectory(uri) {
      copiedFiles.push(await describeFile(uri));
      return true;
    },
    findUri,
    deleteDirectory,
    deleteAll,
    listPaths,
    sharedFiles,
    copiedFiles,
  };
}
