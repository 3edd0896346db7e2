import { getAdapters } from '../adapters/registry';

// Android may kill the app while the camera or the photo picker is in front. A claim form is saved
// here for that time only.

/**
 * What a claim form opens with.
 * @typedef {object} ClaimDraft
 * @property {string} [id] The queue item that the form replaces.
 * @property {object} values The values of the form's fields.
 * @property {string} [newPhotoUri] A photo that was picked and has not been read yet.
 */

const getDraftKey = (driverId) => `claim-draft.v1.${driverId}`;

/** @param {{routeName: string, draft: ClaimDraft}} form */
export function saveClaimDraft(driverId, form) {
  return getAdapters().storage.setItem(getDraftKey(driverId), JSON.stringify(form));
}

export function deleteClaimDraft(driverId) {
  return getAdapters().storage.removeItem(getDraftKey(driverId));
}

/** Returns and deletes the form that a killed app left, with the photo picked for it, or null. */
export async function recoverClaimDraft(driverId) {
  const { camera, storage } = getAdapters();
  const text = await storage.getItem(getDraftKey(driverId));
  if (text === null) return null;

  await deleteClaimDraft(driverId);
  const { routeName, draft } = JSON.parse(text);
  // The typed values are worth restoring even when the photo cannot be.
  const pendingPhoto = await camera.getPendingPhoto().catch(() => null);
  return { routeName, draft: { ...draft, newPhotoUri: pendingPhoto?.uri } };
}
