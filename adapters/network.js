import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

// NetInfo would otherwise poll a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener` with whether the phone is connected, now and on each change. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  /** The axios adapter that carries every API request. */
  sendRequest: (config) => getAdapter('xhr')(config),

  /** Opens a WebSocket. React Native accepts headers, which keeps `token` out of the URL. */
  openSocket: (url, token) =>
    new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
};
