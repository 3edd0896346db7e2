/** Returns the methods that both fake file adapters share, over the key-value `storage`. */
export function createFakeDriverDirectory(storage) {
  return {
    writeUri: (driverId, fileName, uri) => storage.setItem(`${driverId}/${fileName}`, uri),
    findUri: (driverId, fileName) => storage.getItem(`${driverId}/${fileName}`),
    delete: (driverId, fileName) => storage.removeItem(`${driverId}/${fileName}`),
    async deleteAll(driverId) {
      const paths = storage.listKeys().filter((path) => path.startsWith(`${driverId}/`));
      await Promise.all(paths.map(storage.removeItem));
    },
    /** Returns "<driverId>/<fileName>" for every saved file. */
    listPaths: storage.listKeys,
  };
}
