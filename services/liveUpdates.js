import { getAdapters } from '../adapters/registry';
import { api } from './api';
import { calculateRetryDelay } from './backoff';
import { invalidateTopics, queryClient } from './queryClient';
import { expireSession } from './session.service';

const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket open for the session of `token`, and refetches what its messages name. After a
 * gap, which `hasMissedUpdates` declares for the first connection, it refetches everything.
 * Returns the function that closes it.
 */
export function connectLiveUpdates(token, { hasMissedUpdates }) {
  const { clock, network } = getAdapters();
  const url = `${api.defaults.baseURL.replace(/^http/, 'ws')}/live-updates`;
  let socket = null;
  let failureCount = 0;
  let cancelRetry = null;

  function handleOpen() {
    if (hasMissedUpdates || failureCount > 0) {
      queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
    failureCount = 0;
  }

  function handleMessage({ data }) {
    /** @type {import('./api-types').components['schemas']['LiveUpdate']} */
    const update = JSON.parse(data);
    invalidateTopics(update.topic);
  }

  function handleClose({ code }) {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      expireSession();
      return;
    }
    failureCount += 1;
    cancelRetry = clock.startTimer(openSocket, calculateRetryDelay(failureCount));
  }

  function openSocket() {
    socket = network.openSocket(url, token);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();

  return function disconnect() {
    cancelRetry?.();
    socket.onmessage = socket.onclose = null;
    // Android ignores close() while the socket is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
