const { spawnSync } = require('node:child_process');

const REQUIRED_PROGRAMS = [
  { name: 'go', args: ['version'], advice: 'Install Go 1.26 from https://go.dev/dl/.' },
  { name: 'tesseract', args: ['--version'], advice: 'Install Tesseract with its English data.' },
];

/** Prints `message` as the one line of a failed start, and exits. */
function exitWithAdvice(message) {
  console.error(message);
  process.exit(1);
}

/** Exits unless the programs that the server needs are on PATH. The server checks PostgreSQL. */
function requireServerPrograms() {
  for (const { name, args, advice } of REQUIRED_PROGRAMS) {
    if (spawnSync(name, args).error) exitWithAdvice(`${name} was not found on PATH. ${advice}`);
  }
}

module.exports = { exitWithAdvice, requireServerPrograms };
