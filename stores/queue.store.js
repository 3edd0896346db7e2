import { create } from 'zustand';

import { getAdapters } from '../adapters/registry';
import { getQueueKey } from '../constants/storageKeys';
import { createMutex } from './mutex';

/**
 * A claim or reading that the server has not accepted yet.
 * @typedef {object} QueueItem
 * @property {string} id The ID that the server stores it under, which makes a resend harmless.
 * @property {'receipt' | 'home_charging' | 'reading'} kind
 * @property {string} leaseId
 * @property {object} body The request's fields, apart from `id` and `image_key`.
 * @property {{fileName: string, imageKey: ?string}} [photo] `imageKey` is set once it is uploaded.
 * @property {object} [preview] The fields of Schemas['Claim'] that show a claim before it is sent.
 * @property {?string} refusalCode The error code with which the server refused it.
 */

/** Raise this when QueueItem changes shape, and convert the older versions in parseQueue. */
const QUEUE_FORMAT_VERSION = 1;

const CLOSED_STATE = { driverId: null, items: [], isUnreadable: false };

/** A copy of the open driver's saved queue, oldest first. The saved value is the record. */
export const useQueueStore = create(() => CLOSED_STATE);

/** A failure of the phone's own storage. `code` selects the message for the driver. */
export class QueueError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'QueueError';
    this.code = code;
  }
}

function parseQueue(text) {
  const { version, items } = JSON.parse(text);
  if (version !== QUEUE_FORMAT_VERSION) throw new Error(`unknown format version ${version}`);
  if (!items.every((item) => item.id && item.kind && item.body)) throw new Error('malformed item');
  return items;
}

/** @returns {Promise<QueueItem[]>} */
async function readItems(driverId) {
  try {
    const text = await getAdapters().storage.getItem(getQueueKey(driverId));
    return text === null ? [] : parseQueue(text);
  } catch (cause) {
    throw new QueueError('queue_unreadable', `read the queue of driver ${driverId}`, { cause });
  }
}

function writeItems(driverId, items) {
  const { storage } = getAdapters();
  const key = getQueueKey(driverId);
  if (items.length === 0) return storage.removeItem(key);
  return storage.setItem(key, JSON.stringify({ version: QUEUE_FORMAT_VERSION, items }));
}

// One operation at a time, so that no write undoes another.
const runExclusively = createMutex();

/** Loads the saved queue of `driverId` into the store. */
export function openQueue(driverId) {
  return runExclusively(async () => {
    const items = await readItems(driverId).catch(() => null);
    useQueueStore.setState({ driverId, items: items ?? [], isUnreadable: items === null });
  });
}

/** Empties the store and leaves the saved queue as it is. */
export function closeQueue() {
  useQueueStore.setState(CLOSED_STATE);
}

/**
 * Saves `await transformItems(savedItems)` as the queue of `driverId`, and only then shows it.
 * It rejects, and writes nothing, when the saved value cannot be read.
 */
export function updateQueue(driverId, transformItems) {
  return runExclusively(async () => {
    const items = await transformItems(await readItems(driverId));
    await writeItems(driverId, items);
    if (useQueueStore.getState().driverId === driverId) {
      useQueueStore.setState({ items, isUnreadable: false });
    }
  });
}

/** Deletes the saved queue of `driverId`, readable or not. */
export function deleteQueue(driverId) {
  return runExclusively(() => writeItems(driverId, []));
}
