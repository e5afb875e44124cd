import { getApps, initializeApp } from 'firebase-admin/app';

import { createServerContext, type ServerContext } from '../../../functions/src/shared/server-context';
import { getBackendAddresses } from './backend-addresses';

/**
 * Returns Admin SDK access (`firestore`, `auth`), which bypasses the rules. The default project is the one that the
 * Functions emulator serves; all test files share it, so never clear it.
 */
export function getAdmin(projectId?: string): ServerContext {
  // Read even when `projectId` is given: it throws without a backend, where the SDK would call the real services.
  const sharedProjectId = getBackendAddresses().projectId;
  const appName = projectId ?? sharedProjectId;
  const app = getApps().find(({ name }) => name === appName) ?? initializeApp({ projectId: appName }, appName);
  return createServerContext(app);
}
