import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import LeaseSwitcher from '../../components/LeaseSwitcher';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { SkeletonCard, SkeletonRows } from '../../components/Skeleton';
import Text from '../../components/Text';
import { useBudgetsQuery } from '../../services/budgets.service';
import { useLeaseQuery } from '../../services/lease.service';
import BudgetRow from './BudgetRow';
import TotalsCard from './TotalsCard';

function BudgetsSkeleton() {
  return (
    <>
      <SkeletonCard isAccent height={146} />
      <SkeletonRows rowCount={5} />
    </>
  );
}

export default function BudgetsScreen({ navigation }) {
  const budgetsQuery = useBudgetsQuery();
  const isLeaseClosed = useLeaseQuery().data?.is_closed;

  function renderRow(budget) {
    const openDetail = () => navigation.navigate('CategoryDetail', { categoryId: budget.id });
    return <BudgetRow budget={budget} isLeaseClosed={isLeaseClosed} onPress={openDetail} />;
  }

  return (
    <Screen title="Budgets" headerAction={<LeaseSwitcher />} isScrollable={!budgetsQuery.data}>
      <QueryState query={budgetsQuery} skeleton={<BudgetsSkeleton />}>
        {(budgetList) => (
          <CardList
            header={
              budgetList.items.length > 0 ? (
                <TotalsCard budgetList={budgetList} isLeaseClosed={isLeaseClosed} />
              ) : null
            }
            sections={[{ key: 'budgets', data: budgetList.items }]}
            renderRow={renderRow}
            footer={
              !isLeaseClosed &&
              budgetList.items.some((budget) => budget.cost_type === 'recurring') && (
                <Text variant="caption" color="textSecondary">
                  The white mark shows how far through the year you are.
                </Text>
              )
            }
            emptyState={
              <EmptyState
                icon="pie-chart-outline"
                title="No budgets yet"
                message="Your running-cost budgets appear here once your provider sets them up."
              />
            }
            onRefresh={budgetsQuery.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
