import Chip from './Chip';

/** The status of an `item` of the offline queue. */
export default function QueueChip({ item }) {
  if (item.refusalCode) return <Chip tone="error" label="Needs attention" />;
  return <Chip icon="time-outline" label="Queued" />;
}
