import { NOT_OFFERED_MESSAGE } from '../services/errorMessages';
import EmptyState from './EmptyState';

/** Replaces a feature that the provider has not switched on. */
export default function NotOffered() {
  return (
    <EmptyState
      icon="remove-circle-outline"
      tone="neutral"
      title={NOT_OFFERED_MESSAGE}
      message="Contact your provider to find out how they handle this."
    />
  );
}
