const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_BINARY_PATH = path.join(ROOT_DIRECTORY, '.cache', 'dev-server');
const LISTENING_PATTERN = /^listening on (http:\S+)/;

function buildDevServer() {
  execFileSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY_PATH, './dev'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Starts the built dev server on a free port, with a database that `stop` drops. */
function startTemporaryServer({ isSeeded = false, clockOffsetMs = 0 } = {}) {
  const flags = ['--addr', '127.0.0.1:0', '--temporary', `--clock-offset=${clockOffsetMs}ms`];
  if (isSeeded) flags.push('--seed');
  const server = spawn(SERVER_BINARY_PATH, flags, { cwd: path.join(ROOT_DIRECTORY, 'server') });
  const exited = once(server, 'close');
  let errorOutput = '';
  server.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stop() {
    server.kill('SIGTERM');
    await exited;
  }

  return new Promise((resolve, reject) => {
    readline.createInterface({ input: server.stdout }).on('line', (line) => {
      const url = LISTENING_PATTERN.exec(line)?.[1];
      if (url) resolve({ url, stop });
    });
    exited.then(() => reject(new Error(`the dev server exited: ${errorOutput}`)), reject);
  });
}

module.exports = { buildDevServer, ROOT_DIRECTORY, SERVER_BINARY_PATH, startTemporaryServer };
