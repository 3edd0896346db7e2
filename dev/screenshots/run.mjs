// Usage: npm run screenshots -- [--tall] [--skip-build] [name filter...]
// Saves each scene of ./scenes as screenshots/<file>-<scene>-<width>.png.
// Without a filter it then draws the console.
import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '../backend/chromium.js';
import { createBackendClient } from '../backend/client.js';
import { buildDevServer, ROOT_DIRECTORY, startTemporaryServer } from '../backend/process.js';
import { exportPreview, servePreview } from './preview.mjs';
import { createSceneContext } from './sceneContext.mjs';
import { SEED_TIME_ZONE } from './timeZone.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SCENE_DIRECTORY = new URL('./scenes/', import.meta.url);
const ANIMATION_DURATION_MS = 400;

const LARGE_PHONE = { label: '390', width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { label: '320', width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const TALL_PHONE = { ...SMALL_PHONE, label: 'tall', height: 1400 };

async function loadScenes(filters) {
  const scenes = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const sceneModule = await import(new URL(fileName, SCENE_DIRECTORY));
    for (const [sceneName, runScene] of Object.entries(sceneModule.scenes)) {
      scenes.push({ name: `${path.parse(fileName).name}-${sceneName}`, runScene });
    }
  }
  return scenes.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
}

/** Runs one scene, then resizes the page for each phone. Returns whether the scene succeeded. */
async function captureScene({ name, runScene }, { browser, phones, ...contextOptions }) {
  const page = await browser.newPage({ deviceScaleFactor: 2, timezoneId: SEED_TIME_ZONE });
  const devTools = await page.context().newCDPSession(page);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));

  async function emulatePhone({ width, height, insets }) {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  await emulatePhone(LARGE_PHONE);
  await runScene(createSceneContext({ page, ...contextOptions })).catch((error) =>
    errors.push(error),
  );
  for (const phone of phones) {
    await emulatePhone(phone);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${phone.label}.png`) });
  }
  await page.close();

  console.log(errors.length === 0 ? name : `FAILED ${name}: ${errors.join('\n')}`);
  return errors.length === 0;
}

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { tall: { type: 'boolean' }, 'skip-build': { type: 'boolean' } },
});
process.env.TZ = SEED_TIME_ZONE;
const scenes = await loadScenes(filters);
if (!flags['skip-build']) {
  buildDevServer();
  exportPreview();
}

const browser = await launchChromium();
const preview = await servePreview();
let server;
try {
  server = await startTemporaryServer({ isSeeded: true });
  const backend = createBackendClient(server.url);
  // The server sends each address five codes an hour, so scenes share a seeded driver's session.
  const seededDrivers = {};
  const options = {
    browser,
    backend,
    previewUrl: preview.url,
    phones: [LARGE_PHONE, SMALL_PHONE, ...(flags.tall ? [TALL_PHONE] : [])],
    signInOnce: (email) => (seededDrivers[email] ??= backend.signIn(email)),
  };
  for (const scene of scenes) {
    if (!(await captureScene(scene, options))) process.exitCode = 1;
  }
} finally {
  preview.stop();
  await Promise.all([browser.close(), server?.stop()]);
}

if (filters.length === 0) {
  execFileSync(process.execPath, ['dev/screenshots/console.mjs'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}
