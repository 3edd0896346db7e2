import { queryClient } from './queryClient';

// The server's reply to a queued item goes into the cached lists, because the connection may drop
// before they are refetched. A driver who could not see it would send it again.

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** Returns the cached queries of the paged list at `path` that belong to the lease `leaseId`. */
function findLeaseLists(topic, path, leaseId) {
  const defaultLeaseId = queryClient.getQueryData(['lease', '/lease', {}])?.id;
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [topic, path] })
    .filter(({ queryKey: [, , params], state }) => {
      return state.data !== undefined && (params.lease_id ?? defaultLeaseId) === leaseId;
    });
}

/** Applies `addRecord` to the first page of `query`, unless it has `recordId`. Its age is kept. */
function addToFirstPage({ queryKey, state }, recordId, addRecord) {
  const { pages } = state.data;
  if (pages.some((page) => page.items.some(({ id }) => id === recordId))) return;

  const firstPage = { ...pages[0], items: addRecord(pages[0].items) };
  const data = { ...state.data, pages: [firstPage, ...pages.slice(1)] };
  queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
}

/** @param {Schemas['ClaimDetail']} claim */
export function cacheAcceptedClaim(claim, leaseId) {
  queryClient.setQueryData(['claims', `/claims/${claim.id}`, {}], claim);
  findLeaseLists('claims', '/claims', leaseId)
    .filter(({ queryKey: [, , params] }) => !params.state || params.state === claim.state)
    .forEach((query) => addToFirstPage(query, claim.id, (claims) => [claim, ...claims]));
}

/** @param {Schemas['Reading']} reading Replaces a cached reading with the same date. */
export function cacheAcceptedReading(reading, leaseId) {
  const addReading = (readings) => [
    ...readings.filter(({ date }) => date > reading.date),
    reading,
    ...readings.filter(({ date }) => date < reading.date),
  ];
  findLeaseLists('readings', '/readings', leaseId).forEach((query) =>
    addToFirstPage(query, reading.id, addReading),
  );
}
