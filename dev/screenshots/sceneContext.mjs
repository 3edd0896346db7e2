import { getLockSettingKey, SESSION_KEY } from '../../constants/storageKeys.js';

const TOAST_DURATION_MS = 4500;

/** Returns what a scene uses to drive the preview in `page`. */
export function createSceneContext({ page, backend, previewUrl, signInOnce }) {
  const findVisible = (locator) => locator.filter({ visible: true }).last();

  /**
   * Loads the preview, signed in as `driver` or as the seeded driver with `email`. `lockSetting` of
   * null leads to Lock setup. Other options go to createFakeAdapters, and `stalledPaths` and
   * `failedPaths` are patterns for requests that never answer or that fail.
   */
  async function openApp({ driver, email, lockSetting = 'off', ...options } = {}) {
    const { stalledPaths, failedPaths, ...fakeOptions } = options;
    const session = (driver ?? (email && (await signInOnce(email))))?.session;
    const savedItems = {};
    if (session) savedItems[`secure:${SESSION_KEY}`] = JSON.stringify(session);
    if (session && lockSetting) {
      savedItems[`secure:${getLockSettingKey(session.driver_id)}`] = lockSetting;
    }

    const matchPath = (pattern) => (url) =>
      url.origin === backend.url && pattern.test(url.pathname);
    if (stalledPaths) await page.route(matchPath(stalledPaths), () => {});
    if (failedPaths) await page.route(matchPath(failedPaths), (route) => route.abort());

    await page.addInitScript(
      (setup) => {
        // The PDF preview is a frame with no storage.
        if (window !== window.top) return;
        Object.assign(localStorage, setup.savedItems);
        window.previewOptions = setup.previewOptions;
      },
      { savedItems, previewOptions: { apiUrl: backend.url, ...fakeOptions } },
    );
    await page.goto(previewUrl);
  }

  return {
    page,
    backend,
    openApp,
    openTab: (name) => page.getByTestId(`tab-${name}`).click(),
    pressButton: (name) => findVisible(page.getByRole('button', { name })).click(),
    typeText: (label, text) => findVisible(page.getByRole('textbox', { name: label })).fill(text),
    waitForText: (text) => findVisible(page.getByText(text)).waitFor(),
    waitUntilToastHides: () => page.waitForTimeout(TOAST_DURATION_MS),
    setOnline: (isOnline) =>
      page.evaluate((value) => window.fakes.network.setOnline(value), isOnline),
  };
}
