import Banner from '../../components/Banner';
import Button from '../../components/Button';
import QueryState from '../../components/QueryState';
import RetryBanner from '../../components/RetryBanner';
import Screen from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import { useClaimPhotoQuery, useClaimQuery, useClaimsQuery } from '../../services/claims.service';
import { getErrorMessage } from '../../services/errorMessages';
import { useIsFeatureOffered, useLeaseQuery } from '../../services/lease.service';
import { useQueuedClaims, useQueuedPhotoQuery } from '../../services/queue.service';
import { openFormForCopy, openFormForQueueItem } from './claimForms';
import ClaimPhoto from './ClaimPhoto';
import { convertToClaim } from './claimSections';
import ClaimSummary from './ClaimSummary';
import ClaimTimeline from './ClaimTimeline';
import { PHOTO_FRAME_HEIGHT } from './PhotoFrame';
import WithdrawButton from './WithdrawButton';

const TITLE = 'Claim';

const SKELETON = (
  <>
    <SkeletonCard isAccent height={136} />
    <SkeletonCard height={180} />
    <SkeletonCard height={PHOTO_FRAME_HEIGHT} />
  </>
);

function QueuedClaim({ item, navigation }) {
  const photoQuery = useQueuedPhotoQuery(item);
  const claim = convertToClaim(item);
  const editButton = item.refusalCode && (
    <Button label="Edit claim" onPress={() => openFormForQueueItem(navigation, item)} />
  );

  return (
    <Screen title={TITLE} footer={editButton}>
      <ClaimSummary claim={claim} />
      {item.refusalCode && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={getErrorMessage({ code: item.refusalCode })}
        />
      )}
      <ClaimTimeline claim={claim} />
      {photoQuery.data !== null && <ClaimPhoto query={photoQuery} kind={claim.kind} />}
    </Screen>
  );
}

/** When the detail cannot be fetched, the cached list supplies the claim, without its `events`. */
function useSentClaim(claimId) {
  const detailQuery = useClaimQuery(claimId);
  const listQuery = useClaimsQuery();
  const listedClaim = listQuery.data?.items.find(({ id }) => id === claimId);
  if (detailQuery.isLoadingError && detailQuery.error.isTransient && listedClaim) {
    return { detailQuery, sourceQuery: listQuery, claim: listedClaim };
  }
  return { detailQuery, sourceQuery: detailQuery, claim: detailQuery.data };
}

function SentClaim({ claimId, navigation }) {
  const { claim, detailQuery, sourceQuery } = useSentClaim(claimId);
  const photoQuery = useClaimPhotoQuery(claimId);
  const lease = useLeaseQuery().data;
  const isOffered = useIsFeatureOffered('claims');

  function renderAction() {
    if (!claim || !isOffered || lease?.is_closed) return null;
    if (claim.state === 'submitted') return <WithdrawButton claim={claim} />;
    if (claim.state !== 'rejected' && claim.state !== 'withdrawn') return null;
    return (
      <Button
        label="Copy to a new claim"
        onPress={() => openFormForCopy(navigation, claim, photoQuery.data)}
      />
    );
  }

  return (
    <Screen title={TITLE} footer={renderAction()} onRefresh={detailQuery.refetch}>
      <QueryState query={sourceQuery} isOffered={isOffered} skeleton={SKELETON}>
        {() => (
          <>
            <ClaimSummary claim={claim} />
            {Boolean(claim.reason) && (
              <Banner
                tone={claim.state === 'rejected' ? 'error' : 'neutral'}
                icon="chatbox-ellipses-outline"
                title={claim.state === 'rejected' ? 'Why it was rejected' : 'From your provider'}
                message={claim.reason}
              />
            )}
            {claim.events ? (
              <ClaimTimeline claim={claim} providerName={lease?.provider.name} />
            ) : (
              <RetryBanner query={detailQuery} subject="this claim's history" />
            )}
            <ClaimPhoto query={photoQuery} kind={claim.kind} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** Shows the claim `route.params.claimId` from the queue until the server has accepted it. */
export default function ClaimDetailScreen({ navigation, route }) {
  const { claimId } = route.params;
  const item = useQueuedClaims().find(({ id }) => id === claimId);
  if (item) return <QueuedClaim item={item} navigation={navigation} />;
  return <SentClaim claimId={claimId} navigation={navigation} />;
}
