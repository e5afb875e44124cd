import { createApp } from '@bootstrap/create-app';
import { createDeviceAdapters } from '@bootstrap/device-adapters';
import { createFirebaseAdapters } from '@bootstrap/firebase-adapters';
import { createFirebaseClient } from '@infrastructure/firebase/firebase-client';
import { registerRootComponent } from 'expo';
import { LogBox, Platform } from 'react-native';
import { createBrowserEnvironment } from './app/browser/browser-environment';
import { createEmulatorServices } from './app/emulator-services';
import { FakeNotifier } from './app/fake-notifier';
import { createPhoneEnvironment } from './app/phone-environment';

// react-native-modal and react-native-deck-swiper still use it.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

const environment = Platform.OS === 'web' ? createBrowserEnvironment() : createPhoneEnvironment();
const deviceAdapters = { ...createDeviceAdapters(), ...environment.standIns };
const services = createEmulatorServices(environment.backend, environment.authPersistence);
const client = createFirebaseClient(services, deviceAdapters.networkMonitor);

registerRootComponent(
  createApp({
    ...deviceAdapters,
    ...createFirebaseAdapters(client),
    mediaStore: environment.mediaStore,
    notifier: new FakeNotifier(),
    contactEmail: 'kontakt@example.test',
  }),
);
