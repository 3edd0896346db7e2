// Stops `npm test` with one line of advice when something that it needs is missing.
import { findChromium } from '../dev/backend/chromium.js';
import { exitWithAdvice, requireServerPrograms } from '../dev/backend/prerequisites.js';
import { buildDevServer, startTemporaryServer } from '../dev/backend/process.js';

requireServerPrograms();
if (!findChromium()) exitWithAdvice('Chromium was not found. Install it, or set CHROMIUM_PATH.');

// The dev server says what to do when PostgreSQL is down or the role cannot create databases.
buildDevServer();
const server = await startTemporaryServer().catch((error) =>
  exitWithAdvice(error.message.split('\n')[0]),
);
await server.stop();
