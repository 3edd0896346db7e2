/** Returns whether `requestList`, which is undefined until loaded, has a pending request. */
export function hasPendingRequest(requestList) {
  return Boolean(requestList?.items.some(({ state }) => state === 'pending'));
}
