import { createBackendClient } from '../../dev/backend/client';
import { startTemporaryServer } from '../../dev/backend/process';
import { CLOCK_OFFSET_MS } from './shiftedDate';

/** The client of this test file's own dev server. It is filled in before the first test. */
export const backend = {};

let server;

beforeAll(async () => {
  server = await startTemporaryServer({ clockOffsetMs: CLOCK_OFFSET_MS });
  Object.assign(backend, createBackendClient(server.url));
});

afterAll(() => server?.stop());

/** Returns the address of a new driver who has not signed in. */
export async function createDriverEmail() {
  return (await backend.loadLease(await backend.createProvider(), {})).email;
}
