import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/backend/backend-settings';
import { TEST_LOGINS } from '../../dev/seed/test-logins';
import type { Bundle } from './phone-bundles';

const DEVELOPMENT_PATH_PATTERN = /^(\.\.\/|\/)*(dev|tests|tools)\/|\/__(fixtures|tests)__\//;

const DEVELOPMENT_STRINGS = [
  DEV_PROJECT_ID,
  'FakeMediaStore',
  'FakeNotifier',
  'sms.test',
  ...Object.values(TEST_LOGINS).map((login) => login.address),
  ...Object.values(DEV_PORTS).flatMap((port) => [`${LOOPBACK_HOST}:${port}`, `localhost:${port}`]),
];

/** Returns the development files, test logins, fakes and emulator addresses that `bundle` holds. */
export function findDevelopmentContent({ sourcePaths, content }: Bundle): string[] {
  return [
    ...sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath)),
    ...DEVELOPMENT_STRINGS.filter((text) => content.includes(text)),
  ];
}
