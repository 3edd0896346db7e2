import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from './actions';
import { backend } from './backend';
import { createPhone, renderApp } from './phone';

/** Creates a driver from the `options` of backend.createDriver, and launches the app as them. */
export async function launchAsNewDriver(options) {
  const driver = await backend.createDriver(options);
  return { driver, phone: await renderApp({ driver }) };
}

/**
 * launchAsNewDriver with the server and the phone both at `instant` (RFC 3339). The server's clock
 * stays there until resetServerClock.
 */
export async function launchAt(instant, { timeZone, ...options }) {
  await backend.http.put('/dev/clock', { now: instant });
  const driver = await backend.createDriver({ balance: null, budgets: [], ...options });
  const phone = createPhone();
  phone.clock.shiftWallClock(Date.parse(instant) - phone.clock.now());
  if (timeZone) phone.clock.setTimeZone(timeZone);
  return { driver, phone: await renderApp({ driver, phone }) };
}

export function resetServerClock() {
  return backend.http.put('/dev/clock', { now: null });
}

export async function openCategory(name) {
  await openTab('Budgets');
  await pressButton(new RegExp(`^${name}\\. `));
  await screen.findByRole('heading', { name: 'Transactions' });
}
