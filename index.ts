import { createApp } from '@bootstrap/create-app';
import { createDeviceAdapters } from '@bootstrap/device-adapters';
import { createFirebaseAdapters } from '@bootstrap/firebase-adapters';
import { readProductionSettings } from '@bootstrap/production-settings';
import { createAuthPersistence } from '@infrastructure/auth/auth-persistence';
import { createFirebaseClient } from '@infrastructure/firebase/firebase-client';
import { createFirebaseServices } from '@infrastructure/firebase/firebase-services';
import { registerRootComponent } from 'expo';

const { firebaseOptions, contactEmail } = readProductionSettings();
const deviceAdapters = createDeviceAdapters();
const services = createFirebaseServices(firebaseOptions, createAuthPersistence());
const client = createFirebaseClient(services, deviceAdapters.networkMonitor);

registerRootComponent(createApp({ ...deviceAdapters, ...createFirebaseAdapters(client), contactEmail }));
