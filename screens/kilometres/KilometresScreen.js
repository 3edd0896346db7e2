import CardList from '../../components/CardList';
import LeaseSwitcher from '../../components/LeaseSwitcher';
import QueryState from '../../components/QueryState';
import QueueBanner from '../../components/QueueBanner';
import Screen from '../../components/Screen';
import { SkeletonBlock, SkeletonCard } from '../../components/Skeleton';
import { useIsFeatureOffered, useLeaseQuery } from '../../services/lease.service';
import { useQueuedReadings } from '../../services/queue.service';
import { useReadingsQuery } from '../../services/readings.service';
import { useIsOnline } from '../../stores/network.store';
import { radii } from '../../styles/theme';
import { getToday } from '../../utils/dates';
import { createQueueSections } from '../../utils/queueSections';
import KilometreSummary from './KilometreSummary';
import NewReadingForm from './NewReadingForm';
import { DeliveryPrompt, FbtPrompt } from './ReadingPrompts';
import ReadingRow from './ReadingRow';
import { mergeReadings } from './readingRules';

const SKELETON = (
  <>
    <SkeletonCard isAccent height={316} />
    <SkeletonBlock height={58} radius={radii.control} />
    <SkeletonBlock height={52} radius={radii.control} />
    <SkeletonCard height={132} />
  </>
);

function createSections({ sentReadings, queueItems, isOnline }) {
  const queueSections = createQueueSections({
    queueItems,
    sentRecords: sentReadings,
    isOnline,
    convertItem: (item) => ({ ...item.body, id: item.id, queueItem: item }),
  });
  const title = queueSections.length > 0 ? 'Readings' : null;
  return [...queueSections, { key: 'sent', title, data: sentReadings }];
}

export default function KilometresScreen() {
  const leaseQuery = useLeaseQuery();
  const readingsQuery = useReadingsQuery();
  const queueItems = useQueuedReadings();
  const isOnline = useIsOnline();
  const isOffered = useIsFeatureOffered('km') && readingsQuery.error?.code !== 'feature_off';

  const lease = leaseQuery.data;
  const summary = readingsQuery.data?.summary;
  const sentReadings = (isOffered && lease && readingsQuery.data?.items) || [];
  const readings = mergeReadings(sentReadings, queueItems);
  const sections = createSections({ sentReadings, queueItems, isOnline });
  const isLoaded = Boolean(isOffered && lease && summary);
  const canAddReading = isLoaded && !lease.is_closed && lease.start_date <= getToday();

  const content = (
    <QueryState
      query={lease ? readingsQuery : leaseQuery}
      isOffered={isOffered}
      skeleton={SKELETON}
    >
      {() => (
        <>
          <QueueBanner kinds={['reading']} noun="reading" />
          {canAddReading && <FbtPrompt date={summary.fbt_reading_date} readings={readings} />}
          <KilometreSummary summary={summary} lease={lease} />
          {canAddReading && (
            <>
              <NewReadingForm key={lease.id} lease={lease} readings={readings} />
              <DeliveryPrompt lease={lease} summary={summary} readings={readings} />
            </>
          )}
        </>
      )}
    </QueryState>
  );

  // Queued readings show whatever happens to the query: they exist nowhere else.
  const isList = isLoaded || queueItems.length > 0;
  const refreshReadings = isOffered ? readingsQuery.refetch : undefined;
  return (
    <Screen title="Kilometres" headerAction={<LeaseSwitcher />} isScrollable={false}>
      <CardList
        sections={sections}
        renderRow={(reading) => <ReadingRow reading={reading} />}
        header={isList ? content : undefined}
        emptyState={isList ? undefined : content}
        pagedQuery={readingsQuery}
        onRefresh={refreshReadings}
      />
    </Screen>
  );
}
