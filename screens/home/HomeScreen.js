import { StyleSheet } from 'react-native';

import FreshnessBanner from '../../components/FreshnessBanner';
import LeaseSwitcher from '../../components/LeaseSwitcher';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { useBalanceQuery } from '../../services/balance.service';
import { useBudgetsQuery } from '../../services/budgets.service';
import { useLeaseQuery } from '../../services/lease.service';
import { invalidateTopics } from '../../services/queryClient';
import { useReadingsQuery } from '../../services/readings.service';
import { useStatementsQuery } from '../../services/statements.service';
import InboxButton from '../notifications/InboxButton';
import BalanceCard from './BalanceCard';
import DueBadges from './DueBadges';
import HomeAlerts from './HomeAlerts';
import HomeTiles, { SkeletonTiles } from './HomeTiles';
import LeaseCard from './LeaseCard';

function createGreeting(driver) {
  const firstName = driver?.name?.trim().split(/\s+/)[0];
  return firstName ? `Hello ${firstName}` : 'Hello';
}

/** The screen is only as fresh as the oldest of its figures. */
function findOldestQuery(queries) {
  const loadedQueries = queries.filter((query) => query.data !== undefined);
  return loadedQueries.sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt)[0];
}

function HomeSkeleton() {
  return (
    <>
      <SkeletonCard isAccent height={204} />
      <SkeletonCard height={112} />
      <SkeletonTiles />
    </>
  );
}

export default function HomeScreen() {
  // Every query starts here, so that none waits for the lease.
  const leaseQuery = useLeaseQuery();
  const balanceQuery = useBalanceQuery();
  const budgetsQuery = useBudgetsQuery();
  const readingsQuery = useReadingsQuery();
  const statementsQuery = useStatementsQuery();

  // The switcher is on the lease card, so a lease that failed to load needs another way out.
  const headerAction = (
    <>
      {leaseQuery.isLoadingError && <LeaseSwitcher />}
      <InboxButton style={styles.inboxButton} />
    </>
  );

  return (
    <Screen
      title={createGreeting(leaseQuery.data?.driver)}
      headerAction={headerAction}
      onRefresh={() => invalidateTopics('lease', 'notifications')}
    >
      <QueryState query={leaseQuery} skeleton={<HomeSkeleton />} hasFreshnessBanner={false}>
        {(lease) => (
          <>
            <FreshnessBanner query={findOldestQuery([leaseQuery, balanceQuery, budgetsQuery])} />
            <LeaseCard lease={lease} />
            <BalanceCard lease={lease} balanceQuery={balanceQuery} />
            <HomeAlerts
              lease={lease}
              budgets={budgetsQuery.data?.items}
              readingSummary={readingsQuery.data?.summary}
            />
            <DueBadges dueItems={lease.due_items} />
            <HomeTiles
              lease={lease}
              balanceQuery={balanceQuery}
              budgetsQuery={budgetsQuery}
              readingsQuery={readingsQuery}
              statementsQuery={statementsQuery}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lines the glyph up with the edge of the cards.
  inboxButton: { marginRight: -10 },
});
