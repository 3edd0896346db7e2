import { useEffect, useRef } from 'react';

import { connectLiveUpdates } from '../services/liveUpdates';
import { useNetworkStore } from '../stores/network.store';

/** Keeps the queries of `children` current while the app is online and in the foreground. */
export default function LiveUpdatesProvider({ token, children }) {
  const shouldConnect = useNetworkStore((state) => state.isOnline && state.isForeground);
  const hasMissedUpdates = useRef(false);

  useEffect(() => {
    if (shouldConnect) {
      return connectLiveUpdates(token, { hasMissedUpdates: hasMissedUpdates.current });
    }
    hasMissedUpdates.current = true;
    return undefined;
  }, [token, shouldConnect]);

  return children;
}
