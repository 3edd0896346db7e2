import dayjs from 'dayjs';

import { getToday } from '../../utils/dates';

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
  // An item whose reply was lost is in both lists until it is sent again.
  const unsentClaims = queueItems
    .filter((item) => !claims.some(({ id }) => id === item.id))
    .map(convertToClaim)
    .reverse();
  const isRefused = (claim) => Boolean(claim.queueItem.refusalCode);

  return [
    { key: 'refused', title: 'Not sent', data: unsentClaims.filter(isRefused) },
    {
      key: 'waiting',
      title: isOnline ? 'Sending' : "Sends when you're back online",
      data: unsentClaims.filter((claim) => !isRefused(claim)),
    },
    ...groupByMonthSubmitted(claims),
  ].filter((section) => section.data.length > 0);
}
