import { getErrorMessage } from '../services/errorMessages';
import { useIsOnline } from '../stores/network.store';
import EmptyState from './EmptyState';

/** Replaces content that could not be loaded. */
export default function ErrorState({ error, onRetry }) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={isOnline ? 'error' : 'neutral'}
      title={isOnline ? "We couldn't load this" : "You're offline"}
      message={isOnline ? getErrorMessage(error) : 'Connect to the internet to load this.'}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
