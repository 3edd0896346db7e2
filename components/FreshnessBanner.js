import { getAdapters } from '../adapters/registry';
import { useIsOnline } from '../stores/network.store';
import { formatRecentTime } from '../utils/dates';
import Banner from './Banner';

const STALE_AGE_MS = 24 * 60 * 60 * 1000;

/** Says when the data of `query` was fetched, whenever the app cannot confirm that it is current. */
export default function FreshnessBanner({ query }) {
  const isOnline = useIsOnline();
  if (query.data === undefined) return null;

  const isUnreachable = !isOnline || query.isError;
  const isStale = getAdapters().clock.now() - query.dataUpdatedAt > STALE_AGE_MS;
  const updatedText = `Updated ${formatRecentTime(query.dataUpdatedAt)}`;
  const causeText = isOnline ? "Can't refresh right now." : "You're offline.";

  if (isStale && (isUnreachable || query.isFetching)) {
    return (
      <Banner
        tone="primary"
        icon="time-outline"
        title="These figures may be out of date"
        message={isUnreachable ? `${causeText} ${updatedText}` : updatedText}
      />
    );
  }
  if (!isUnreachable) return null;
  return <Banner icon="cloud-offline-outline" message={`${causeText} ${updatedText}`} />;
}
