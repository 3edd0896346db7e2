import Button from '../../components/Button';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { SkeletonCard, SkeletonRows } from '../../components/Skeleton';
import Text from '../../components/Text';
import TransactionList from '../../components/TransactionList';
import { useBudgetRequestsQuery } from '../../services/budgetRequests.service';
import { useBudgetQuery, useBudgetTransactionsQuery } from '../../services/budgets.service';
import { NOT_OFFERED_MESSAGE } from '../../services/errorMessages';
import { useIsFeatureOffered, useLeaseQuery } from '../../services/lease.service';
import { invalidateTopics } from '../../services/queryClient';
import { formatShortDate } from '../../utils/dates';
import { describeOutlook } from './budgetText';
import CategoryCard from './CategoryCard';
import { hasPendingRequest } from './hasPendingRequest';

function CategorySkeleton() {
  return (
    <>
      <SkeletonCard isAccent height={330} />
      <SkeletonRows rowCount={3} />
    </>
  );
}

function RequestChangeButton({ budget, onPress }) {
  const isOffered = useIsFeatureOffered('budget_change');
  const requestsQuery = useBudgetRequestsQuery(budget);
  if (isOffered && hasPendingRequest(requestsQuery.data)) {
    return (
      <Button
        variant="secondary"
        icon="time-outline"
        label="View pending request"
        onPress={onPress}
      />
    );
  }
  return (
    <>
      <Button label="Request change" isDisabled={!isOffered} onPress={onPress} />
      {!isOffered && (
        <Text variant="caption" color="textSecondary" align="center">
          {NOT_OFFERED_MESSAGE}
        </Text>
      )}
    </>
  );
}

function CategorySummary({ budget, isLeaseClosed }) {
  const asOfText = `Figures as of ${formatShortDate(budget.as_of)}.`;
  return (
    <>
      <CategoryCard budget={budget} isLeaseClosed={isLeaseClosed} />
      <Text variant="label" color="textSecondary">
        {isLeaseClosed ? asOfText : `${describeOutlook(budget)} ${asOfText}`}
      </Text>
    </>
  );
}

export default function CategoryDetailScreen({ navigation, route }) {
  const { categoryId } = route.params;
  const budgetQuery = useBudgetQuery(categoryId);
  const transactionsQuery = useBudgetTransactionsQuery(categoryId);
  const isLeaseClosed = useLeaseQuery().data?.is_closed;

  const footer = budgetQuery.data && !isLeaseClosed && (
    <RequestChangeButton
      budget={budgetQuery.data}
      onPress={() => navigation.navigate('BudgetRequest', { categoryId })}
    />
  );

  return (
    <Screen
      title={budgetQuery.data?.name ?? 'Budget'}
      footer={footer}
      isScrollable={!budgetQuery.data}
    >
      <QueryState query={budgetQuery} skeleton={<CategorySkeleton />}>
        {(budget) => (
          <TransactionList
            query={transactionsQuery}
            header={<CategorySummary budget={budget} isLeaseClosed={isLeaseClosed} />}
            onRefresh={() => invalidateTopics('budgets')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
