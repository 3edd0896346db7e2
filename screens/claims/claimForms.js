import { getAdapters } from '../../adapters/registry';
import { getDriverId } from '../../stores/session.store';

/** @typedef {import('../../services/api-types').components['schemas']} Schemas */

/**
 * The value of a form's photo field.
 * @typedef {{uri: string, fileName: string, imageKey: ?string}} Photo
 */

/** @returns {Photo} */
export function createPhoto(uri, imageKey = null) {
  return { uri, fileName: `${getAdapters().system.createUuid()}.jpg`, imageKey };
}

/** Returns the saved photo of a refused `item`, or null when the driver must add another. */
async function findUsablePhoto({ photo, refusalCode }) {
  if (['too_large', 'unsupported_media_type'].includes(refusalCode)) return null;
  const uri = await getAdapters().photoFiles.findUri(getDriverId(), photo.fileName);
  return uri && { ...photo, uri };
}

/**
 * Opens the form that replaces a refused queue item.
 * @param {import('../../stores/queue.store').QueueItem} item
 */
export async function openFormForQueueItem(navigation, item) {
  const { id, kind, body } = item;
  const commonValues = { photo: await findUsablePhoto(item), categoryId: body.category_id };
  if (kind === 'home_charging') {
    const range = { startReadingId: body.start_reading_id, endReadingId: body.end_reading_id };
    navigation.navigate('HomeCharging', { draft: { id, values: { ...commonValues, ...range } } });
  } else {
    const figures = { amount: body.amount, receiptDate: body.receipt_date };
    navigation.navigate('NewClaim', { draft: { id, values: { ...commonValues, ...figures } } });
  }
}

/**
 * Opens a form for a new claim with the values of `claim`, and its photo if `photoUri` is given.
 * @param {Schemas['Claim']} claim
 */
export function openFormForCopy(navigation, claim, photoUri) {
  const photo = photoUri ? createPhoto(photoUri, claim.image_key) : null;
  const commonValues = { photo, categoryId: claim.category_id };
  if (claim.kind === 'home_charging') {
    navigation.navigate('HomeCharging', { draft: { values: commonValues } });
  } else {
    const figures = { amount: claim.amount, receiptDate: claim.receipt_date };
    navigation.navigate('NewClaim', { draft: { values: { ...commonValues, ...figures } } });
  }
}
