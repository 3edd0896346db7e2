let installedAdapters = null;

/** Makes the adapters that the entry point passed to App available to the rest of the app. */
export function installAdapters(adapters) {
  installedAdapters = adapters;
}

/** @returns {typeof import('./index').deviceAdapters} */
export function getAdapters() {
  if (!installedAdapters) throw new Error('getAdapters was called before installAdapters');
  return installedAdapters;
}
