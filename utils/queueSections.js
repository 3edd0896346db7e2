/**
 * Returns the CardList sections for `queueItems`, newest first: the refused, then the waiting.
 * `convertItem` makes the data of a row. An item whose reply was lost is already in `sentRecords`,
 * and is left out.
 */
export function createQueueSections({ queueItems, sentRecords, isOnline, convertItem }) {
  const unsentItems = queueItems
    .filter((item) => !sentRecords.some(({ id }) => id === item.id))
    .reverse();
  return [
    {
      key: 'refused',
      title: 'Not sent',
      data: unsentItems.filter((item) => item.refusalCode).map(convertItem),
    },
    {
      key: 'waiting',
      title: isOnline ? 'Sending' : "Sends when you're back online",
      data: unsentItems.filter((item) => !item.refusalCode).map(convertItem),
    },
  ].filter((section) => section.data.length > 0);
}
