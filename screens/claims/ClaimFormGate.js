import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { useBudgetsQuery } from '../../services/budgets.service';
import { useIsFeatureOffered, useLeaseQuery } from '../../services/lease.service';
import { PHOTO_FRAME_HEIGHT } from './PhotoFrame';

const SKELETON = (
  <>
    <SkeletonCard height={PHOTO_FRAME_HEIGHT} />
    <SkeletonCard height={84} />
    <SkeletonCard height={84} />
  </>
);

function findUnavailableReason(lease, budgets) {
  if (lease?.is_closed) {
    return { title: 'This lease has ended', message: 'Contact your provider about a final claim.' };
  }
  if (budgets?.length === 0) {
    return { title: 'No budgets yet', message: 'You can claim once your provider sets them up.' };
  }
  return null;
}

/**
 * Calls `children({lease, budgets})` for a claim form once those and `requiredQuery` have data,
 * from the cache if offline. An `unavailableReason` (EmptyState props) is shown instead of the form.
 */
export default function ClaimFormGate({
  title,
  requiredQuery,
  unavailableReason: formReason,
  children,
}) {
  const leaseQuery = useLeaseQuery();
  const budgetsQuery = useBudgetsQuery();
  const isOffered = useIsFeatureOffered('claims');
  const lease = leaseQuery.data;
  const budgets = budgetsQuery.data?.items;

  const unavailableReason = findUnavailableReason(lease, budgets) ?? formReason;
  const pendingQuery = [leaseQuery, budgetsQuery, requiredQuery].find(
    (query) => query && query.data === undefined,
  );
  if (isOffered && !unavailableReason && !pendingQuery) return children({ lease, budgets });

  return (
    <Screen title={title}>
      <QueryState
        query={unavailableReason ? leaseQuery : (pendingQuery ?? leaseQuery)}
        isOffered={isOffered}
        skeleton={SKELETON}
      >
        {() => <EmptyState icon="receipt-outline" tone="neutral" {...unavailableReason} />}
      </QueryState>
    </Screen>
  );
}
