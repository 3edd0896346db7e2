const assert = require('node:assert/strict');
const { readFile } = require('node:fs/promises');
const { after, afterEach, before } = require('node:test');

const { launchChromium } = require('../../dev/backend/chromium');
const { createBackendClient } = require('../../dev/backend/client');
const { createConsoleUser } = require('../../dev/backend/console');
const { buildDevServer, startTemporaryServer } = require('../../dev/backend/process');
const { CLOCK_OFFSET_MS, shiftGlobalDate } = require('../support/shiftedDate');

// The tests, the server and the browser share one shifted clock and one time zone.
process.env.TZ = 'Australia/Sydney';
shiftGlobalDate(CLOCK_OFFSET_MS);

/** The client of this test file's own dev server. It is filled in before the first test. */
const backend = {};

const users = [];
let browser;
let server;

before(async () => {
  buildDevServer();
  server = await startTemporaryServer({ clockOffsetMs: CLOCK_OFFSET_MS });
  browser = await launchChromium();
  Object.assign(backend, createBackendClient(server.url));
});

afterEach(async () => {
  const errors = users.splice(0).flatMap((user) => user.errors);
  await Promise.all(browser.contexts().map((context) => context.close()));
  assert.deepEqual(errors, []);
});

after(() => Promise.all([browser?.close(), server?.stop()]));

/** Returns a browser context with its own cookies, which is closed after the test. */
async function createContext(viewport = { width: 1280, height: 800 }) {
  const context = await browser.newContext({ viewport, timezoneId: process.env.TZ });
  // context.clock reads the shifted Date of this process, which would cancel the offset.
  await context.addInitScript(shiftGlobalDate, CLOCK_OFFSET_MS);
  return context;
}

/** Returns a signed-out user of the console. A script error or a CSP violation fails the test. */
async function createVisitor() {
  const user = await createConsoleUser(await createContext(), backend);
  users.push(user);
  return user;
}

/** Returns the admin of `provider`, signed in and on the page at `path`. */
async function signInAdmin(provider, path) {
  const user = await createVisitor();
  await user.signIn(provider.staff_email, path);
  return user;
}

/** Runs `action` and returns the text of the file that it downloads. */
async function readDownload(user, action) {
  const [download] = await Promise.all([user.page.waitForEvent('download'), action()]);
  return readFile(await download.path(), 'utf8');
}

module.exports = { backend, createContext, createVisitor, readDownload, signInAdmin };
