import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getQueueKey } from '../../constants/storageKeys';
import { renderReceipt } from '../../dev/backend/claims';
import { getRelativeDate } from '../../dev/backend/rows';
import { queryClient } from '../../services/queryClient';
import { openTab, pickDate, pressButton, setOnline, typeText } from './actions';
import { backend } from './backend';
import { renderApp } from './phone';

export function createReceiptUri(options) {
  return `data:image/jpeg;base64,${renderReceipt(options).toString('base64')}`;
}

/**
 * Launches the app for `driver`, or for a new one made with `driverOptions`, with yesterday's
 * $82.40 fuel receipt in front of the camera. Returns {driver, phone} once Claims has loaded.
 */
export async function launchOnClaims({ driver: givenDriver, ...driverOptions } = {}) {
  const driver = givenDriver ?? (await backend.createDriver(driverOptions));
  const phone = await renderApp({ driver });
  phone.camera.photoUri = createReceiptUri();
  await openTab('Claims');
  await waitUntilIdle();
  return { driver, phone };
}

/** Waits until every query has its reply, so that a test can then cut the network. */
export function waitUntilIdle() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

export async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function takePhoto() {
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retake' });
}

export async function startClaim() {
  await pressButton('New claim');
  await takePhoto();
}

export async function fillClaim({
  amount = '18.00',
  date = getRelativeDate(-2),
  category = 'Fuel',
} = {}) {
  await typeText('Amount', amount);
  await pickDate('Receipt date', date);
  await chooseOption(category);
}

/** Presses the form's submit button, and waits until the form has closed. */
export async function submitForm() {
  await pressButton(/^Submit (claim|anyway)$/);
  await screen.findByRole('heading', { name: 'Claims' });
}

/** Makes a claim by hand, from the Claims tab and back to it. */
export async function enterClaim(values) {
  await startClaim();
  await fillClaim(values);
  await submitForm();
}

export async function enterReading(kilometres, date) {
  await typeText('Odometer (km)', kilometres);
  if (date) await pickDate('Date', date);
  await pressButton('Save reading');
}

/** Finds the row of the claims list that shows `amount` ("$82.40") with `status`. */
export function findClaimRow(amount, status) {
  return waitFor(() => {
    const row = screen.getByRole('button', { name: amount });
    expect(row).toHaveTextContent(status, { exact: false });
    return row;
  });
}

export async function listServerClaims(driver, params) {
  return (await driver.api.get('/claims', { params })).items;
}

export function readSavedQueue(phone, driver) {
  return phone.storage.getItem(getQueueKey(driver.session.driver_id));
}

export function waitUntilQueueIsEmpty(phone, driver) {
  return waitFor(async () => expect(await readSavedQueue(phone, driver)).toBeNull());
}

export function countRequests(phone, request) {
  return phone.network.requests.filter((other) => other === request).length;
}

/** Leaves a new driver offline on Kilometres, with a reading of 20,000 km in the queue. */
export async function queueReading() {
  const { driver, phone } = await launchOnClaims();
  await openTab('Kilometres');
  await waitUntilIdle();
  await setOnline(phone, false);
  await enterReading('20000');
  await screen.findByText('Queued');
  return { driver, phone };
}
