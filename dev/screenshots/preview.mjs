import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../backend/process.js';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

export function exportPreview() {
  const flags = ['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...flags], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the exported preview on a free loopback port. */
export async function servePreview() {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const content = await readFile(filePath).catch(() => null);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(content ? 200 : 404, { 'Content-Type': contentType }).end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
