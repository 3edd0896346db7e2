import { installAdapters } from '../adapters/registry';
import { getQueryCacheKey } from '../constants/storageKeys';
import { createFakeStorage } from '../dev/fakes/storage';
import { closeQueryCache, deleteQueryCache, openQueryCache } from './queryCache';
import { queryClient } from './queryClient';

const SAVE_DELAY_MS = 1000;

let storage;

const cacheVehicle = (vehicle) => queryClient.setQueryData(['lease'], { vehicle });
const readSavedCache = (driverId) => storage.getItem(getQueryCacheKey(driverId));

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createFakeStorage({}, 'storage');
  installAdapters({ storage });
  await openQueryCache('driver-1');
});

afterEach(() => {
  closeQueryCache();
  jest.useRealTimers();
});

test('the changes of one second are saved together', async () => {
  const setItem = jest.spyOn(storage, 'setItem');
  cacheVehicle('Mazda');
  cacheVehicle('Kia');

  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(await readSavedCache('driver-1')).toContain('Kia');
});

test('closing leaves no timer running', async () => {
  cacheVehicle('Mazda');
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS / 2);
  cacheVehicle('Kia');

  closeQueryCache();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});

test('saving goes on after the clock is set back', async () => {
  cacheVehicle('Mazda');
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  jest.setSystemTime(Date.now() - 60 * 60 * 1000);

  cacheVehicle('Kia');
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(await readSavedCache('driver-1')).toContain('Kia');
});

test("a driver's data is never saved in the cache that was open before", async () => {
  await openQueryCache('driver-2');

  cacheVehicle('Kia');
  await jest.advanceTimersByTimeAsync(2 * SAVE_DELAY_MS);

  expect(await readSavedCache('driver-1')).toBeNull();
});

test('a pending save does not bring back a deleted cache', async () => {
  cacheVehicle('Mazda');
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  cacheVehicle('Kia');

  closeQueryCache();
  await deleteQueryCache('driver-1');
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(storage.listKeys()).toEqual([]);
});
