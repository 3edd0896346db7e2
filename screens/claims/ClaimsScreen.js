import { StyleSheet } from 'react-native';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import FreshnessBanner from '../../components/FreshnessBanner';
import LeaseSwitcher from '../../components/LeaseSwitcher';
import PillGroup from '../../components/PillGroup';
import QueryState from '../../components/QueryState';
import QueueBanner from '../../components/QueueBanner';
import Screen from '../../components/Screen';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import useIsNarrow, { MINIMAL_WIDTH } from '../../hooks/useIsNarrow';
import { useClaimsQuery } from '../../services/claims.service';
import { useHomeChargingQuery } from '../../services/homeCharging.service';
import { useIsFeatureOffered, useLeaseQuery, useLeasesQuery } from '../../services/lease.service';
import { useQueuedClaims } from '../../services/queue.service';
import { useIsOnline } from '../../stores/network.store';
import ClaimRow from './ClaimRow';
import { createClaimSections } from './claimSections';
import { CLAIM_STATES } from './claimStates';

const FILTERS = [
  { value: null, label: 'All' },
  ...Object.entries(CLAIM_STATES).map(([value, { label }]) => ({ value, label })),
];

/** Offline, a filter that was never loaded is applied to the cached list of all claims. */
function useFilteredClaims(state) {
  const allQuery = useClaimsQuery();
  const filteredQuery = useClaimsQuery(state ?? undefined);
  const query = filteredQuery.isLoadingError && allQuery.data ? allQuery : filteredQuery;
  const claims = (query.data?.items ?? []).filter((claim) => !state || claim.state === state);
  return { query, claims };
}

/** The header has no room for the switcher beside New claim, so it has a row of its own. */
function LeaseRow() {
  const lease = useLeaseQuery().data;
  const leaseCount = useLeasesQuery().data?.items.length ?? 0;
  if (leaseCount < 2) return null;
  return (
    <SplitRow>
      <Text variant="label" color="textSecondary" numberOfLines={2} style={styles.vehicle}>
        {lease?.vehicle}
      </Text>
      <LeaseSwitcher />
    </SplitRow>
  );
}

function NoClaims({ state, isClosed }) {
  if (state) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title={`No ${state} claims`}
        message="Choose All to see every claim."
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title={isClosed ? 'No claims' : 'No claims yet'}
      message={
        isClosed
          ? 'No claims were made on this lease.'
          : 'Paid for a running cost yourself? Tap New claim and photograph the receipt.'
      }
    />
  );
}

/** `route.params.state` is the selected filter, so that a form can clear it when it saves. */
export default function ClaimsScreen({ navigation, route }) {
  const state = route.params?.state ?? null;
  const { query, claims } = useFilteredClaims(state);
  const isOffered = useIsFeatureOffered('claims') && query.error?.code !== 'feature_off';
  const isClosed = useLeaseQuery().data?.is_closed ?? false;
  const hasShortLabel = useIsNarrow(MINIMAL_WIDTH);
  const homeCharging = useHomeChargingQuery().data;

  // Queued claims show whatever happens to the query: they exist nowhere else.
  const sections = createClaimSections({
    claims: isOffered ? claims : [],
    queueItems: useQueuedClaims(),
    isOnline: useIsOnline(),
  });
  const hasRows = sections.length > 0;

  const newClaimButton = isOffered && !isClosed && (
    <Button
      isCompact
      icon="add"
      label={hasShortLabel ? 'New' : 'New claim'}
      aria-label="New claim"
      onPress={() => navigation.navigate('NewClaim')}
    />
  );
  const header = isOffered && (
    <>
      <LeaseRow />
      <FreshnessBanner query={query} />
      <QueueBanner kinds={['receipt', 'home_charging']} noun="claim" />
      {homeCharging?.is_available && (
        <Banner
          tone="primary"
          icon="flash-outline"
          title="Claim home charging"
          message="For the distance between two readings"
          onPress={() => navigation.navigate('HomeCharging')}
        />
      )}
      <PillGroup
        isScrollable
        label="Filter by state"
        options={FILTERS}
        value={state}
        onChange={(value) => navigation.setParams({ state: value })}
      />
    </>
  );
  const queryState = (
    <QueryState query={query} isOffered={isOffered} hasFreshnessBanner={false}>
      {() => !hasRows && <NoClaims state={state} isClosed={isClosed} />}
    </QueryState>
  );

  return (
    <Screen title="Claims" headerAction={newClaimButton} isScrollable={false}>
      <CardList
        sections={sections}
        renderRow={(claim) => <ClaimRow claim={claim} />}
        header={header || undefined}
        emptyState={queryState}
        footer={hasRows && queryState}
        pagedQuery={query}
        onRefresh={isOffered ? query.refetch : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  vehicle: { flex: 1 },
});
