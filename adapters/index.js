import AsyncStorage from '@react-native-async-storage/async-storage';

import { appState } from './appState';
import { camera } from './camera';
import { clock } from './clock';
import DatePicker from './DatePicker';
import { documentFiles } from './documentFiles';
import { haptics } from './haptics';
import { identity } from './identity';
import { localAuth } from './localAuth';
import { network } from './network';
import PdfView from './PdfView';
import { photoFiles } from './photoFiles';
import { pushGateway } from './pushGateway';
import { secureStore } from './secureStore';
import { system } from './system';

/** Every device capability that the app uses, backed by the phone. */
export const deviceAdapters = {
  appState,
  camera,
  clock,
  DatePicker,
  documentFiles,
  haptics,
  identity,
  localAuth,
  network,
  PdfView,
  photoFiles,
  pushGateway,
  secureStore,
  storage: AsyncStorage,
  system,
};
