import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { deviceAdapters } from './adapters';
import App from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

preventAutoHideAsync();

registerRootComponent(function Root() {
  return <App adapters={deviceAdapters} apiUrl={apiUrl} />;
});
