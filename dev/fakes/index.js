import { createFakeAppState } from './appState';
import { createFakeCamera } from './camera';
import { createFakeClock } from './clock';
import FakeDatePicker from './DatePicker';
import { createFakeDocumentFiles } from './documentFiles';
import { createFakeIdentity } from './identity';
import { createFakeLocalAuth } from './localAuth';
import { createFakeNetwork } from './network';
import FakePdfView from './PdfView';
import { createFakePhotoFiles } from './photoFiles';
import { createFakePushGateway } from './pushGateway';
import { createFakeStorage } from './storage';
import { createFakeHaptics, createFakeSystem } from './system';

/**
 * Returns a stand-in for each of `deviceAdapters`, with extra methods that a test uses to drive it.
 * `backingStore` is the object that holds everything saved: localStorage in the browser.
 */
export function createFakeAdapters({
  apiUrl,
  backingStore = {},
  createPhotoUri,
  createSocket,
  platform = 'ios',
  isOnline,
  pushPermission,
  lockCapabilities,
  lockOutcome,
}) {
  return {
    appState: createFakeAppState(),
    camera: createFakeCamera({ createPhotoUri }),
    clock: createFakeClock(),
    DatePicker: FakeDatePicker,
    documentFiles: createFakeDocumentFiles(createFakeStorage(backingStore, 'documents')),
    haptics: createFakeHaptics(),
    identity: createFakeIdentity({ apiUrl }),
    localAuth: createFakeLocalAuth({ capabilities: lockCapabilities, outcome: lockOutcome }),
    network: createFakeNetwork({ createSocket, isOnline }),
    PdfView: FakePdfView,
    photoFiles: createFakePhotoFiles(createFakeStorage(backingStore, 'photos')),
    pushGateway: createFakePushGateway({ permission: pushPermission }),
    secureStore: createFakeStorage(backingStore, 'secure'),
    storage: createFakeStorage(backingStore, 'storage'),
    system: createFakeSystem({ platform }),
  };
}
