// Exports the iOS and Android bundles, and checks what they and the production server contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join('.cache', 'phone-bundles');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 4_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|scripts)\/|\.test\.js$/;
const DEVELOPMENT_PACKAGE_PATTERN = /^novalane\/server\/(dev|bench|.*test(support)?)(\/|$)/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles() {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const flags = [...platformFlags, '--source-maps', '--output-dir', EXPORT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...flags], {
    // Without an address the entry point throws, and the minifier would drop the code after it.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return readJson(path.join(EXPORT_DIRECTORY, 'metadata.json')).fileMetadata;
}

function checkBundle(platform, { bundle, assets }) {
  const bundlePath = path.join(EXPORT_DIRECTORY, bundle);
  const byteCount = statSync(bundlePath).size;
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  const { sources } = readJson(`${bundlePath}.map`);
  const devSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, ${fontCount} font`);

  const magic = readFileSync(bundlePath).toString('hex', 0, 8);
  assert.equal(magic, HERMES_MAGIC, `the ${platform} bundle is not Hermes bytecode`);
  assert.ok(sources.includes('/App.js'), `the ${platform} source map does not list /App.js`);
  assert.deepEqual(devSources, [], `the ${platform} bundle contains development code`);
  assert.equal(fontCount, 1, `the ${platform} bundle must contain exactly one icon font`);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `the ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
}

function checkServerPackages() {
  const packages = execFileSync('go', ['-C', 'server', 'list', '-deps', './cmd/novalane'], {
    encoding: 'utf8',
  }).split('\n');
  const devPackages = packages.filter((name) => DEVELOPMENT_PACKAGE_PATTERN.test(name));
  assert.ok(packages.includes('novalane/server/cmd/novalane'), 'go list omits the main package');
  assert.deepEqual(devPackages, [], 'the production server links development packages');
  console.log('server: no development packages');
}

checkServerPackages();
const bundles = exportBundles();
for (const platform of PLATFORMS) checkBundle(platform, bundles[platform]);
