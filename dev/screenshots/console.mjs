// Usage: npm run screenshots:console -- [name filter...]
// Saves each scene of consoleScenes.mjs as screenshots/console-<scene>-<width>.png.
import path from 'node:path';

import { launchChromium } from '../backend/chromium.js';
import { createBackendClient } from '../backend/client.js';
import { createConsoleUser } from '../backend/console.js';
import { buildDevServer, ROOT_DIRECTORY, startTemporaryServer } from '../backend/process.js';
import { emptyScenes, seededScenes, signedOutScenes } from './consoleScenes.mjs';
import { SEED_TIME_ZONE } from './timeZone.mjs';

const SEEDED_ADMIN_EMAIL = 'admin@example.com';
const VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 1024, height: 620 },
  { width: 768, height: 1024 },
];
const filters = process.argv.slice(2);

async function captureScene(name, runScene, { context, backend }) {
  const user = await createConsoleUser(context, backend);
  await runScene(user, backend).catch((error) => user.errors.push(error.message));
  await user.page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await user.page.setViewportSize(viewport);
    const overflowPx = await user.page.evaluate(
      () => document.documentElement.scrollWidth - window.innerWidth,
    );
    if (overflowPx > 0) user.errors.push(`${overflowPx} px too wide at ${viewport.width}`);
    const fileName = `console-${name}-${viewport.width}.png`;
    await user.page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', fileName) });
  }
  await user.page.close();

  if (user.errors.length > 0) process.exitCode = 1;
  console.log(user.errors.length === 0 ? name : `FAILED ${name}: ${user.errors.join('\n')}`);
}

/** Runs `scenes` in order, in one session of `email`, or signed out without one. */
async function captureScenes(scenes, email, { browser, backend }) {
  const context = await browser.newContext({ locale: 'en-AU', viewport: VIEWPORTS[0] });
  if (email) await (await createConsoleUser(context, backend)).signIn(email);
  for (const [name, runScene] of Object.entries(scenes)) {
    if (filters.length === 0 || filters.some((filter) => name.includes(filter))) {
      await captureScene(name, runScene, { context, backend });
    }
  }
  await context.close();
}

process.env.TZ = SEED_TIME_ZONE;
buildDevServer();
const browser = await launchChromium();
let server;
try {
  server = await startTemporaryServer({ isSeeded: true });
  const options = { browser, backend: createBackendClient(server.url) };
  const newProvider = await options.backend.createProvider({ staff_email: 'pat@example.com' });
  await captureScenes(signedOutScenes, null, options);
  await captureScenes(seededScenes, SEEDED_ADMIN_EMAIL, options);
  await captureScenes(emptyScenes, newProvider.staff_email, options);
} finally {
  await Promise.all([browser.close(), server?.stop()]);
}
