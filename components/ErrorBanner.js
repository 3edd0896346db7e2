import { getErrorMessage } from '../services/errorMessages';
import Banner from './Banner';

/** Shows why an action failed, or nothing when `error` is null. */
export default function ErrorBanner({ error }) {
  if (!error) return null;
  return (
    <Banner isAnnounced tone="error" icon="alert-circle-outline" message={getErrorMessage(error)} />
  );
}
