import { getAdapters } from '../adapters/registry';
import { QueueError } from '../stores/queue.store';
import { api, ApiError } from './api';
import { uploadPhoto } from './claims.service';
import { cacheAcceptedClaim, cacheAcceptedReading } from './listCache';
import { removeItem, updateItem } from './queue.service';
import { saveQueryCache } from './queryCache';
import { invalidateTopics } from './queryClient';

/** @typedef {import('../stores/queue.store').QueueItem} QueueItem */

const CLAIM_PATHS = { receipt: '/claims', home_charging: '/home-charging/claims' };

/** Uploads the saved photo and records its key, so that a later attempt need not upload again. */
async function uploadSavedPhoto({ id, leaseId, photo }, { driverId, signal }) {
  const uri = await getAdapters().photoFiles.findUri(driverId, photo.fileName);
  if (!uri) throw new QueueError('photo_missing', `photo ${photo.fileName} does not exist`);

  const upload = await uploadPhoto(uri, { leaseId, shouldReadReceipt: false, signal });
  await updateItem(driverId, id, { photo: { ...photo, imageKey: upload.image_key } });
  return upload.image_key;
}

async function sendClaim(item, { driverId, signal }) {
  const postClaim = (imageKey) =>
    api.post(
      CLAIM_PATHS[item.kind],
      { ...item.body, id: item.id, image_key: imageKey },
      { signal },
    );

  if (item.photo.imageKey) {
    try {
      return await postClaim(item.photo.imageKey);
    } catch (error) {
      // The server deletes an upload that no claim has used for 30 days.
      if (error.code !== 'unknown_image') throw error;
    }
  }
  return postClaim(await uploadSavedPhoto(item, { driverId, signal }));
}

function sendReading({ id, leaseId, body }, { signal }) {
  return api.post('/readings', { ...body, id }, { params: { lease_id: leaseId }, signal });
}

/** True when sending the same item again cannot succeed. A 401 is about the session instead. */
function isRefusal(error) {
  if (error instanceof ApiError) return !error.isTransient && error.status !== 401;
  return error.code === 'photo_missing';
}

/**
 * Sends `item`, then removes it from the queue or records its refusal. It rejects, and leaves the
 * item queued, when a later attempt may succeed.
 * @param {QueueItem} item
 */
export async function deliverItem(item, { driverId, signal }) {
  const isReading = item.kind === 'reading';
  const sendItem = isReading ? sendReading : sendClaim;
  const cacheRecord = isReading ? cacheAcceptedReading : cacheAcceptedClaim;
  let response;
  try {
    response = await sendItem(item, { driverId, signal });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await updateItem(driverId, item.id, { refusalCode: error.code });
    return;
  }
  if (!signal.aborted) cacheRecord(response.data, item.leaseId);
  await invalidateTopics(isReading ? 'readings' : 'claims');
  // The saved lists must hold the record before the saved queue stops holding it.
  await saveQueryCache();
  await removeItem(driverId, item);
}
