import dayjs from 'dayjs';

import { getToday } from '../../utils/dates';
import { createQueueSections } from '../../utils/queueSections';

/** Returns the fields of a claim that a queue `item` can supply, with the item as `queueItem`. */
export function convertToClaim(item) {
  return { ...item.preview, id: item.id, kind: item.kind, queueItem: item };
}

function groupByMonthSubmitted(claims) {
  const sections = [];
  for (const claim of claims) {
    const createdAt = dayjs(claim.created_at);
    const title = createdAt.format(createdAt.isSame(getToday(), 'year') ? 'MMMM' : 'MMMM YYYY');
    if (sections.at(-1)?.title !== title) sections.push({ key: claim.id, title, data: [] });
    sections.at(-1).data.push(claim);
  }
  return sections;
}

/** Returns the sections of the list: refused claims, waiting claims, then `claims` by month. */
export function createClaimSections({ claims, queueItems, isOnline }) {
  return [
    ...createQueueSections({
      queueItems,
      sentRecords: claims,
      isOnline,
      convertItem: convertToClaim,
    }),
    ...groupByMonthSubmitted(claims),
  ];
}
