import { useMutation, useQuery } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { QueueError, updateQueue, useQueueStore } from '../stores/queue.store';
import { getDriverId } from '../stores/session.store';
import { useLeaseQuery } from './lease.service';

/** @typedef {import('../stores/queue.store').QueueItem} QueueItem */

/** Deletes a photo that no item uses. One that remains costs only space, until sign-out. */
async function deletePhoto(driverId, photo) {
  if (!photo) return;
  await getAdapters()
    .photoFiles.delete(driverId, photo.fileName)
    .catch(() => {});
}

/**
 * Saves `item` and a copy of the photo at `photoUri`. An item with the same ID is replaced in its
 * position, so an edit or a second tap never adds another.
 * @param {Omit<QueueItem, 'refusalCode'>} item
 */
async function enqueueItem(item, photoUri) {
  const driverId = getDriverId();
  const queuedItem = { ...item, refusalCode: null };
  let replacedItem;
  let hasNewPhoto = false;

  try {
    await updateQueue(driverId, async (items) => {
      replacedItem = items.find(({ id }) => id === item.id);
      hasNewPhoto = item.photo?.fileName !== replacedItem?.photo?.fileName;
      if (hasNewPhoto) await getAdapters().photoFiles.save(driverId, item.photo.fileName, photoUri);
      if (!replacedItem) return [...items, queuedItem];
      return items.map((other) => (other === replacedItem ? queuedItem : other));
    });
  } catch (cause) {
    if (hasNewPhoto) await deletePhoto(driverId, item.photo);
    if (cause instanceof QueueError) throw cause;
    throw new QueueError('queue_save_failed', `save ${item.kind} ${item.id}`, { cause });
  }
  if (hasNewPhoto) await deletePhoto(driverId, replacedItem?.photo);
}

/** Merges `changes` into the item with `itemId`, if it is still queued. */
export function updateItem(driverId, itemId, changes) {
  return updateQueue(driverId, (items) =>
    items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  );
}

/** Removes `item` and then its photo, in that order, so that no item is left without its photo. */
export async function removeItem(driverId, item) {
  await updateQueue(driverId, (items) => items.filter(({ id }) => id !== item.id));
  await deletePhoto(driverId, item.photo);
}

/** The mutation takes the arguments of enqueueItem as {item, photoUri}. */
export function useEnqueueMutation() {
  return useMutation({ mutationFn: ({ item, photoUri }) => enqueueItem(item, photoUri) });
}

export function useDiscardItemMutation(item) {
  return useMutation({ mutationFn: () => removeItem(getDriverId(), item) });
}

function useLeaseItems() {
  const leaseId = useLeaseQuery().data?.id;
  return useQueueStore((state) => state.items).filter((item) => item.leaseId === leaseId);
}

/** @returns {QueueItem[]} The unsent claims of the selected lease, oldest first. */
export function useQueuedClaims() {
  return useLeaseItems().filter((item) => item.kind !== 'reading');
}

/** @returns {QueueItem[]} The unsent readings of the selected lease, oldest first. */
export function useQueuedReadings() {
  return useLeaseItems().filter((item) => item.kind === 'reading');
}

/** `data` is the URI of the saved photo of `item`, or null when the file is gone. */
export function useQueuedPhotoQuery(item) {
  return useQuery({
    queryKey: ['queued-photo', item.photo.fileName],
    queryFn: () => getAdapters().photoFiles.findUri(getDriverId(), item.photo.fileName),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
