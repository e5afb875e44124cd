import { readBackendVariable } from '../../../dev/backend/backend-environment';
import { DEV_PROJECT_ID, LOOPBACK_HOST, type BackendPorts } from '../../../dev/backend/backend-settings';

interface BackendAddresses {
  readonly projectId: string;
  readonly host: string;
  readonly ports: BackendPorts;
}

const parsePort = (address: string): number => Number(address.split(':').at(-1));

/** Returns the addresses of the backend that `npm test` started. */
export function getBackendAddresses(): BackendAddresses {
  return {
    projectId: DEV_PROJECT_ID,
    host: LOOPBACK_HOST,
    ports: {
      auth: parsePort(readBackendVariable('FIREBASE_AUTH_EMULATOR_HOST')),
      firestore: parsePort(readBackendVariable('FIRESTORE_EMULATOR_HOST')),
      functions: parsePort(readBackendVariable('FUNCTIONS_EMULATOR_HOST')),
      smtp: parsePort(readBackendVariable('INBOX_SMTP_URL')),
      inbox: parsePort(readBackendVariable('INBOX_URL')),
      media: parsePort(readBackendVariable('MEDIA_SERVER_URL')),
    },
  };
}
