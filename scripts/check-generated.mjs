// Fails when the files generated from server/api/openapi.yaml are out of date, and updates them.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/api/api.gen.go', 'services/api-types.d.ts'];

const readContent = (filePath) => readFileSync(filePath, 'utf8');

const previousContents = GENERATED_PATHS.map(readContent);
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (filePath, index) => readContent(filePath) !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Out of date and now regenerated; review and commit: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
