import { focusManager, onlineManager } from '@tanstack/react-query';

import { installAdapters } from '../adapters/registry';
import { startLockTimer } from '../stores/lock.store';
import { useNetworkStore } from '../stores/network.store';
import { configureApi } from './api';
import { saveQueryCache } from './queryCache';
import { revokePendingTokens } from './revocation';
import { expireSession, restoreSession, unloadSession } from './session.service';

function handleConnectivityChange(isOnline) {
  useNetworkStore.setState({ isOnline });
  onlineManager.setOnline(isOnline);
  if (isOnline) revokePendingTokens();
}

function handleAppStateChange(status) {
  useNetworkStore.setState({ isActive: status === 'active' });
  // iOS reports 'inactive' for passing interruptions such as Face ID.
  if (status === 'inactive') return;
  const isForeground = status === 'active';
  useNetworkStore.setState({ isForeground });
  focusManager.setFocused(isForeground);
  if (isForeground) {
    revokePendingTokens();
  } else {
    // Timers stop in the background, where the system may kill the app.
    saveQueryCache();
  }
}

/** Connects the app to `adapters` and restores the saved session. Returns the stop function. */
export function startApp({ adapters, apiUrl, onReady }) {
  installAdapters(adapters);
  configureApi({ baseUrl: apiUrl, onUnauthorized: expireSession });
  useNetworkStore.setState({ isForeground: true, isActive: true });
  focusManager.setFocused(true);

  const stopFunctions = [
    adapters.network.subscribe(handleConnectivityChange),
    adapters.appState.subscribe(handleAppStateChange),
    startLockTimer(),
    unloadSession,
  ];

  restoreSession()
    // An unreadable keystore, as after some Android restores, leaves the driver at sign-in.
    .catch(() => unloadSession())
    .then(() => {
      onReady();
      adapters.system.hideSplashScreen();
    });

  return () => stopFunctions.forEach((stop) => stop());
}
