import { useClaimsQuery, useDuplicatesQuery } from '../../services/claims.service';
import { useQueuedClaims } from '../../services/queue.service';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

const ACTIVE_STATES = ['submitted', 'approved', 'reimbursed'];

/** @param {import('../../services/api-types').components['schemas']['Duplicate']} duplicate */
function describeDuplicate({ kind, amount, date }) {
  const details = `${formatMoney(amount)} on ${formatShortDate(date)}`;
  if (kind === 'same_image') return `You used this photo in a claim for ${details}.`;
  if (kind === 'card_transaction') return `Your lease card already paid ${details}.`;
  return `You already have a claim for ${details}.`;
}

/** Returns a sentence on what the claim in the form may duplicate, or null. */
export default function useDuplicateWarning({ claimId, ...claim }) {
  const knownDuplicates = useDuplicatesQuery(claim).data?.items ?? [];
  // The server cannot see the claims that are still in the queue, and offline it cannot be asked.
  const queuedClaims = useQueuedClaims()
    .filter(({ kind }) => kind === 'receipt')
    .map(({ id, body }) => ({ ...body, id }));
  const sentClaims = (useClaimsQuery().data?.items ?? []).filter(
    ({ kind, state }) => kind === 'receipt' && ACTIVE_STATES.includes(state),
  );
  const localDuplicates = [...queuedClaims, ...sentClaims]
    .filter((other) => other.amount === claim.amount && other.receipt_date === claim.receiptDate)
    .map(({ id, amount, receipt_date: date }) => ({ claim_id: id, amount, date }));

  const duplicate = [...knownDuplicates, ...localDuplicates].find(
    (match) => match.claim_id !== claimId,
  );
  return duplicate ? describeDuplicate(duplicate) : null;
}
