import axios, { AxiosError, getAdapter } from 'axios';

import { createEmitter } from './emitter';

/** Returns the error with which axios reports that a request got no reply. */
export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Returns a network that reaches the real server, and can be switched off or interfered with. */
export function createFakeNetwork({ createSocket, isOnline: isInitiallyOnline = true }) {
  const sendRealRequest = getAdapter(axios.defaults.adapter);
  const emitter = createEmitter();
  const sockets = [];
  const requests = [];
  let isOnline = isInitiallyOnline;
  let interceptor = null;

  return {
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },

    async sendRequest(config) {
      if (!isOnline) throw createNetworkError(config);
      requests.push(`${config.method.toUpperCase()} ${config.url}`);
      const send = () => sendRealRequest(config);
      return interceptor ? interceptor(config, send) : send();
    },

    openSocket(url, token) {
      const socket = createSocket(url, token);
      sockets.push(socket);
      return socket;
    },

    /** Every request that was sent while online, as "GET /lease". */
    requests,

    /** Every WebSocket that was opened, oldest first. */
    sockets,

    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },

    /** Routes requests through `handler(config, send)`, where `send()` reaches the server. Null stops. */
    intercept(handler) {
      interceptor = handler;
    },

    /** Fails each request whose path matches `pathPattern`, as a server that is down would. */
    failRequests(pathPattern = '') {
      interceptor = (config, send) =>
        config.url.match(pathPattern) ? Promise.reject(createNetworkError(config)) : send();
    },

    /** Leaves each request whose path matches `pathPattern` unanswered until it is aborted. */
    stallRequests(pathPattern = '') {
      interceptor = (config, send) => {
        if (!config.url.match(pathPattern)) return send();
        return new Promise((_resolve, reject) => {
          config.signal?.addEventListener('abort', () => reject(createNetworkError(config)));
        });
      };
    },
  };
}
