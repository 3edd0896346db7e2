import useIosAnnouncement from '../hooks/useIosAnnouncement';
import { getErrorMessage } from '../services/errorMessages';
import Banner from './Banner';

/** Shows why an action failed, or nothing when `error` is null. */
export default function ErrorBanner({ error }) {
  const message = error && getErrorMessage(error);
  useIosAnnouncement(message);
  if (!message) return null;
  return <Banner tone="error" icon="alert-circle-outline" message={message} />;
}
