import { registerRootComponent } from 'expo';

import App from '../App';
import { createFakeAdapters } from './fakes';
import { drawSampleReceipt } from './preview/drawSampleReceipt';
import PhoneFrame from './preview/PhoneFrame';

// A screenshot scene sets these options before the page loads, and then drives `window.fakes`.
const { apiUrl = process.env.EXPO_PUBLIC_API_URL, ...fakeOptions } = window.previewOptions ?? {};

const adapters = createFakeAdapters({
  apiUrl,
  backingStore: window.localStorage,
  createPhotoUri: drawSampleReceipt,
  createSocket: (url, token) => new WebSocket(`${url}?access_token=${token}`),
  ...fakeOptions,
});
window.fakes = adapters;
window.addEventListener('online', () => adapters.network.setOnline(true));
window.addEventListener('offline', () => adapters.network.setOnline(false));
document.addEventListener('visibilitychange', () =>
  adapters.appState.setStatus(document.hidden ? 'background' : 'active'),
);

registerRootComponent(function Preview() {
  return (
    <PhoneFrame>
      <App adapters={adapters} apiUrl={apiUrl} />
    </PhoneFrame>
  );
});
