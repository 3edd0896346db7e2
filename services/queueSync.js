import { getAdapters } from '../adapters/registry';
import { useNetworkStore } from '../stores/network.store';
import { closeQueue, openQueue, useQueueStore } from '../stores/queue.store';
import { getDriverId, useSessionStore } from '../stores/session.store';
import { calculateRetryDelay } from './backoff';
import { deliverItem } from './queueDelivery';

let stopWorker = null;

/** Sends the open queue one item at a time, oldest first. Returns the stop function. */
function startWorker(driverId) {
  const controller = new AbortController();
  const { signal } = controller;
  let isSending = false;
  let failureCount = 0;
  let cancelRetry = null;

  function findNextItem() {
    const canSend = !signal.aborted && getDriverId() === driverId;
    if (!canSend || !useNetworkStore.getState().isOnline) return undefined;
    return useQueueStore.getState().items.find((item) => !item.refusalCode);
  }

  async function sendItems() {
    if (isSending) return;
    isSending = true;
    cancelRetry?.();
    try {
      for (let item = findNextItem(); item; item = findNextItem()) {
        await deliverItem(item, { driverId, signal });
        failureCount = 0;
      }
    } catch {
      if (signal.aborted) return;
      failureCount += 1;
      cancelRetry = getAdapters().clock.startTimer(sendItems, calculateRetryDelay(failureCount));
    } finally {
      isSending = false;
    }
  }

  // A new item, a sign-in, a reconnection or a return to the foreground each end the backoff.
  const subscriptions = [useQueueStore, useSessionStore, useNetworkStore].map((store) =>
    store.subscribe(sendItems),
  );

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelRetry?.();
    controller.abort();
  };
}

/** Loads the queue of `driverId`, and sends it from the moment that driver's session is current. */
export async function startQueueSync(driverId) {
  await openQueue(driverId);
  stopWorker?.();
  stopWorker = startWorker(driverId);
}

/** Aborts the request in flight, so that nothing is sent with another driver's token. */
export function stopQueueSync() {
  stopWorker?.();
  stopWorker = null;
  closeQueue();
}
