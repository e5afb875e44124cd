import { once } from 'node:events';

import { ALL_INTERFACES_HOST, LOOPBACK_HOST } from '../backend/backend-settings';
import { withDevBackend } from './dev-backend';
import { runScript } from './run-script';

const host = process.argv.includes('--lan') ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

runScript((abortSignal) =>
  withDevBackend(host, async () => {
    if (!abortSignal.aborted) await once(abortSignal, 'abort');
    return 0;
  }),
);
