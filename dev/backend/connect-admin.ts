import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';

import { createServerContext, type ServerContext } from '../../functions/src/shared/server-context';
import { OFFLINE_ENVIRONMENT } from './backend-environment';
import { DEV_PROJECT_ID } from './backend-settings';
import type { Backend } from './start-backend';

/** Returns Admin SDK access to `backend`. It changes `process.env`, the only place where the SDK looks for emulators. */
export function connectAdmin({ environment }: Backend): ServerContext {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = environment.FIREBASE_AUTH_EMULATOR_HOST;
  process.env.FIRESTORE_EMULATOR_HOST = environment.FIRESTORE_EMULATOR_HOST;
  process.env.METADATA_SERVER_DETECTION = OFFLINE_ENVIRONMENT.METADATA_SERVER_DETECTION;
  return createServerContext(initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID()));
}
