import { createAuthPersistence } from '@infrastructure/auth/auth-persistence';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { DEV_PORTS, LOOPBACK_HOST } from '../backend/backend-settings';
import { createServerMediaStore } from '../media/server-media-store';
import type { DevEnvironment } from './dev-environment';

export function createPhoneEnvironment(): DevEnvironment {
  // The backend runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const backend = { host, ports: DEV_PORTS };
  return {
    backend,
    authPersistence: createAuthPersistence(),
    mediaStore: createServerMediaStore(backend, (uri) => new File(uri).bytes()),
    standIns: {},
  };
}
