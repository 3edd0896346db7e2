import Chip from '../../components/Chip';
import QueueChip from '../../components/QueueChip';
import { CLAIM_STATES } from './claimStates';

/** The state of `claim`, or the status of its `queueItem` while it is not sent. */
export default function ClaimChip({ claim }) {
  if (claim.queueItem) return <QueueChip item={claim.queueItem} />;
  return <Chip {...CLAIM_STATES[claim.state]} />;
}
