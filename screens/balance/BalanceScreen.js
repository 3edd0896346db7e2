import { ActivityIndicator } from 'react-native-paper';

import BalanceAmount from '../../components/BalanceAmount';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { SkeletonCard, SkeletonRows } from '../../components/Skeleton';
import TransactionList from '../../components/TransactionList';
import {
  useBalanceForecastQuery,
  useBalanceQuery,
  useTransactionsQuery,
} from '../../services/balance.service';
import { useLeaseQuery } from '../../services/lease.service';
import { invalidateTopics } from '../../services/queryClient';
import Forecast from './Forecast';
import useShareExport from './useShareExport';

function ExportButton({ lease }) {
  const { isExporting, shareExport } = useShareExport(lease);
  if (isExporting) return <ActivityIndicator size={20} aria-label="Preparing your file" />;
  return <IconButton icon="share-outline" label="Export to CSV" onPress={shareExport} />;
}

function BalanceSkeleton() {
  return (
    <>
      <SkeletonCard height={112} />
      <SkeletonCard isAccent height={300} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

export default function BalanceScreen() {
  const lease = useLeaseQuery().data;
  const balanceQuery = useBalanceQuery();
  const forecastQuery = useBalanceForecastQuery();
  const transactionsQuery = useTransactionsQuery();

  return (
    <Screen
      title="Balance"
      headerAction={lease && <ExportButton lease={lease} />}
      isScrollable={!balanceQuery.data}
    >
      <QueryState query={balanceQuery} skeleton={<BalanceSkeleton />}>
        {(balance) => (
          <TransactionList
            hasCategory
            query={transactionsQuery}
            header={
              <>
                <Card>
                  <BalanceAmount balance={balance} />
                </Card>
                <Forecast query={forecastQuery} />
              </>
            }
            onRefresh={() => invalidateTopics('balance')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
