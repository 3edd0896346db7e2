import { useMutation, useQuery } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { getDriverId } from '../stores/session.store';
import { api } from './api';
import { downloadDocument } from './documents';
import { useIsFeatureOffered } from './lease.service';
import { useApiQuery, useLeaseParams, usePagedApiQuery } from './queries';
import { invalidateTopics } from './queryClient';

/** @typedef {import('./api-types').components['schemas']} Schemas */

// Long enough to send 3 MB over a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {Schemas['ClaimState']} [state] Every state when absent.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['ClaimList']>}
 */
export function useClaimsQuery(state) {
  return usePagedApiQuery({
    topic: 'claims',
    path: '/claims',
    params: { ...useLeaseParams(), state },
    enabled: useIsFeatureOffered('claims'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ClaimDetail']>} */
export function useClaimQuery(claimId) {
  return useApiQuery({ topic: 'claims', path: `/claims/${claimId}` });
}

async function downloadClaimPhoto(claimId, signal) {
  const { documentFiles } = getAdapters();
  const driverId = getDriverId();
  const fileName = `claim-${claimId}.jpg`;
  const savedUri = await documentFiles.findUri(driverId, fileName);
  if (savedUri) return savedUri;

  const bytes = await downloadDocument(`/claims/${claimId}/image`, { signal });
  return documentFiles.save(driverId, fileName, bytes);
}

/** `data` is the URI of a local copy of the claim's photo, which is downloaded once. */
export function useClaimPhotoQuery(claimId) {
  return useQuery({
    queryKey: ['claim-photo', claimId],
    queryFn: ({ signal }) => downloadClaimPhoto(claimId, signal),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DuplicateList']>} */
export function useDuplicatesQuery({ leaseId, imageKey, amount, receiptDate }) {
  const figures = amount && receiptDate ? { amount, receipt_date: receiptDate } : null;
  return useApiQuery({
    topic: 'claims',
    path: '/claims/duplicates',
    params: { lease_id: leaseId, image_key: imageKey ?? undefined, ...figures },
    enabled: Boolean(imageKey || figures),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useWithdrawClaimMutation(claimId) {
  return useMutation({
    mutationFn: () => api.post(`/claims/${claimId}/withdraw`),
    // A refusal means that the claim has changed too.
    onSettled: () => invalidateTopics('claims'),
  });
}

/**
 * Uploads the JPEG at `uri`. With `shouldReadReceipt` the reply has what the server could read.
 * @returns {Promise<Schemas['Upload']>}
 */
export async function uploadPhoto(uri, { leaseId, shouldReadReceipt, signal }) {
  const form = new FormData();
  form.append('file', getAdapters().photoFiles.createUploadPart(uri));
  const response = await api.post('/media', form, {
    params: { lease_id: leaseId, ocr: shouldReadReceipt },
    // Android refuses a FormData body under the URL-encoded type that axios would otherwise set.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
  return response.data;
}
