import { useForm } from 'react-hook-form';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import ErrorBanner from '../../components/ErrorBanner';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { showSuccessToast } from '../../components/Toasts';
import useUnsavedChangesGuard from '../../hooks/useUnsavedChangesGuard';
import {
  useBudgetRequestsQuery,
  useCreateBudgetRequestMutation,
} from '../../services/budgetRequests.service';
import { useBudgetQuery } from '../../services/budgets.service';
import { useIsFeatureOffered, useLeaseQuery } from '../../services/lease.service';
import { invalidateTopics } from '../../services/queryClient';
import { useIsOnline } from '../../stores/network.store';
import { parseAmount } from '../../utils/money';
import BudgetRequestFields from './BudgetRequestFields';
import { hasPendingRequest } from './hasPendingRequest';
import RequestHistory from './RequestHistory';

const NEEDS_CONNECTION_MESSAGE = 'This request needs a connection. What you typed stays here.';

/** "Car wash" becomes "Change car wash budget"; a name such as "EV charging" keeps its capitals. */
function createTitle(categoryName) {
  const name = categoryName.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
  return `Change ${name} budget`;
}

function SendFooter({ mutation, onSend }) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline || mutation.error?.code === 'network' ? (
        <Banner
          isAnnounced
          tone="primary"
          icon="cloud-offline-outline"
          message={NEEDS_CONNECTION_MESSAGE}
        />
      ) : (
        <ErrorBanner error={mutation.error} />
      )}
      <Button
        label="Send request"
        isDisabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={onSend}
      />
    </>
  );
}

function BudgetRequestForm({ budget, lease }) {
  const requestsQuery = useBudgetRequestsQuery(budget);
  const createRequest = useCreateBudgetRequestMutation();
  const form = useForm({ defaultValues: { amount: '', note: '' }, mode: 'onTouched' });
  const isRequestPending = hasPendingRequest(requestsQuery.data);
  const guard = useUnsavedChangesGuard(form.formState.isDirty && !isRequestPending);

  function sendRequest({ amount, note }) {
    const request = { category_id: budget.id, new_annual: parseAmount(amount), note: note.trim() };
    createRequest.mutate(request, {
      onSuccess() {
        form.reset();
        showSuccessToast('Request sent');
      },
    });
  }

  const footer = !isRequestPending && (
    <SendFooter mutation={createRequest} onSend={form.handleSubmit(sendRequest)} />
  );

  return (
    <Screen
      title={createTitle(budget.name)}
      footer={footer}
      onRefresh={() => invalidateTopics('budget-requests', 'budgets')}
    >
      {isRequestPending ? (
        <Banner
          tone="info"
          icon="time-outline"
          title={`Your request is with ${lease.provider.name}`}
          message="You can send another for this budget once they decide."
        />
      ) : (
        <BudgetRequestFields form={form} budget={budget} lease={lease} />
      )}
      <RequestHistory
        query={requestsQuery}
        title={isRequestPending ? 'Your requests' : 'Earlier requests'}
        providerName={lease.provider.name}
      />
      <DiscardChangesDialog guard={guard} title="Discard this request?" />
    </Screen>
  );
}

export default function BudgetRequestScreen({ route }) {
  const budgetQuery = useBudgetQuery(route.params.categoryId);
  const leaseQuery = useLeaseQuery();
  const isOffered = useIsFeatureOffered('budget_change');

  if (isOffered && budgetQuery.data && leaseQuery.data) {
    return <BudgetRequestForm budget={budgetQuery.data} lease={leaseQuery.data} />;
  }
  return (
    <Screen title="Change budget">
      <QueryState
        query={budgetQuery.data ? leaseQuery : budgetQuery}
        isOffered={isOffered}
        skeleton={
          <>
            <SkeletonCard height={84} />
            <SkeletonCard isAccent height={176} />
          </>
        }
      />
    </Screen>
  );
}
