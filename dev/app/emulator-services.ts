import { createFirebaseServices, type FirebaseServices } from '@infrastructure/firebase/firebase-services';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEV_PROJECT_ID, type BackendPorts } from '../backend/backend-settings';

export interface BackendAddress {
  readonly host: string;
  readonly ports: BackendPorts;
}

export function createEmulatorServices(
  { host, ports }: BackendAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const services = createFirebaseServices({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, persistence, appName);
  connectAuthEmulator(services.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, host, ports.firestore);
  connectFunctionsEmulator(services.functions, host, ports.functions);
  return services;
}
