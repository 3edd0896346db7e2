/** Returns a key-value store whose entries are properties of `backingStore`, under `namespace`. */
export function createFakeStorage(backingStore, namespace) {
  const prefix = `${namespace}:`;
  return {
    getItem: async (key) => backingStore[prefix + key] ?? null,
    async setItem(key, value) {
      backingStore[prefix + key] = value;
    },
    async removeItem(key) {
      delete backingStore[prefix + key];
    },
    listKeys: () =>
      Object.keys(backingStore)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
