import { ALL_INTERFACES_HOST, LOOPBACK_HOST } from '../backend/backend-settings';
import { assertPortsFree } from '../backend/ports';
import { withDevBackend } from './dev-backend';
import { runNodeProgram, runScript } from './run-script';

const EXPO_PORT = 8081;

const host = process.argv.includes('--localhost') ? LOOPBACK_HOST : ALL_INTERFACES_HOST;

// Every argument of this script, `--localhost` included, is an argument of `expo start`.
const expoArguments = [
  require.resolve('expo/bin/cli'),
  'start',
  'dev',
  `--port=${EXPO_PORT}`,
  ...process.argv.slice(2),
];

const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };

runScript(async (abortSignal) => {
  await assertPortsFree(host, { expo: EXPO_PORT });
  return withDevBackend(host, () => {
    console.log(`Browser preview: http://localhost:${EXPO_PORT}`);
    console.log('Phone: scan the QR code that Expo prints below in an interactive terminal.\n');
    return runNodeProgram(expoArguments, expoEnvironment, abortSignal);
  });
});
