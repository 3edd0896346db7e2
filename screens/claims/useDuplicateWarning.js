import { useDuplicatesQuery } from '../../services/claims.service';
import { useQueuedClaims } from '../../services/queue.service';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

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
  // The server cannot see the claims that are still in the queue.
  const queuedDuplicates = useQueuedClaims()
    .filter(({ body }) => body.amount === claim.amount && body.receipt_date === claim.receiptDate)
    .map(({ id, preview }) => ({ ...preview, claim_id: id, date: preview.receipt_date }));

  const duplicate = [...knownDuplicates, ...queuedDuplicates].find(
    (match) => match.claim_id !== claimId,
  );
  return duplicate ? describeDuplicate(duplicate) : null;
}
