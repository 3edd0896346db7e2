import { getAdapters } from '../adapters/registry';
import { getClaimDraftKey } from '../constants/storageKeys';
import { getDriverId } from '../stores/session.store';

// Android may kill the app while the camera or the photo picker is in front. A claim form is saved
// here for that time only.

/**
 * What a claim form opens with.
 * @typedef {object} ClaimDraft
 * @property {string} [id] The queue item that the form replaces.
 * @property {object} values The values of the form's fields.
 * @property {string} [newPhotoUri] A photo that was picked and has not been read yet.
 */

export function deleteClaimDraft(driverId) {
  return getAdapters().storage.removeItem(getClaimDraftKey(driverId));
}

/**
 * Returns the result of `openPicker()`, and keeps `form` saved until it settles.
 * @param {{routeName: string, draft: ClaimDraft}} form
 */
export async function keepClaimDraftDuring(form, openPicker) {
  const driverId = getDriverId();
  // The draft is only a precaution, so a phone that cannot save it still opens the picker.
  await getAdapters()
    .storage.setItem(getClaimDraftKey(driverId), JSON.stringify(form))
    .catch(() => {});
  try {
    return await openPicker();
  } finally {
    await deleteClaimDraft(driverId).catch(() => {});
  }
}

/** Returns and deletes the form that a killed app left, with the photo picked for it, or null. */
export async function recoverClaimDraft() {
  const { camera, storage } = getAdapters();
  const driverId = getDriverId();
  const text = await storage.getItem(getClaimDraftKey(driverId));
  if (text === null) return null;

  await deleteClaimDraft(driverId);
  const { routeName, draft } = JSON.parse(text);
  // The typed values are worth restoring even when the photo cannot be.
  const pendingPhoto = await camera.getPendingPhoto().catch(() => null);
  return { routeName, draft: { ...draft, newPhotoUri: pendingPhoto?.uri } };
}
