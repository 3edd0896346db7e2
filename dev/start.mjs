// `npm run dev`: the dev server, the browser preview, and Metro for the phone's development build.
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import { requireServerPrograms } from './backend/prerequisites.js';
import { buildDevServer, ROOT_DIRECTORY, SERVER_BINARY_PATH } from './backend/process.js';

const API_PORT = process.env.API_PORT ?? 8080;
const METRO_PORT = process.env.METRO_PORT ?? 8081;
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 8082;

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Stops Expo from downloading React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

requireServerPrograms();
console.log('Building the server...');
buildDevServer();

const localApiUrl = `http://127.0.0.1:${API_PORT}`;
const phoneHost = findLanAddress() ?? '127.0.0.1';

console.log(`
  App preview        http://localhost:${PREVIEW_PORT}
  Provider console   ${localApiUrl}/console
  Phone (dev build)  http://${phoneHost}:${METRO_PORT}

Test logins and sign-in codes appear below. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'server', command: `"${SERVER_BINARY_PATH}" --addr :${API_PORT} --seed` },
    {
      name: 'preview',
      command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: localApiUrl },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://${phoneHost}:${API_PORT}` },
    },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
await result.catch(() => {
  process.exitCode = 1;
});
