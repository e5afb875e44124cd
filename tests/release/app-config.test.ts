import { execFileSync } from 'node:child_process';
import { OFFLINE_ENVIRONMENT } from '../../dev/backend/backend-environment';

/** Runs the config plugins, which gives the Info.plist and the manifest of a native build. */
function generateConfig(projectDirectory: string) {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', projectDirectory, '--type', 'introspect', '--json'];
  const options = { env: { ...process.env, ...OFFLINE_ENVIRONMENT }, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, cliArguments, options));
}

const config = generateConfig('.');
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

it('names the production app Хапка with the id bg.hapka.app', () => {
  expect(config).toMatchObject({
    name: 'Хапка',
    scheme: 'hapka',
    ios: { bundleIdentifier: 'bg.hapka.app' },
    android: { package: 'bg.hapka.app' },
  });
});

it('gives the development variant its own id', () => {
  expect(generateConfig('dev')).toMatchObject({
    ios: { bundleIdentifier: 'bg.hapka.app.dev' },
    android: { package: 'bg.hapka.app.dev' },
  });
});

it('has Bulgarian purpose strings for the camera, the photos and the foreground location, and no others', () => {
  const purposeStrings = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const bulgarianText = expect.stringMatching(/^Хапка [^a-z]+$/i);

  expect(Object.fromEntries(purposeStrings)).toEqual({
    NSCameraUsageDescription: bulgarianText,
    NSPhotoLibraryUsageDescription: bulgarianText,
    NSLocationWhenInUseUsageDescription: bulgarianText,
  });
});

it('declares no iOS background mode', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

describe('the Android manifest', () => {
  const requestedNames = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  it('requests ACCESS_COARSE_LOCATION', () => {
    expect(requestedNames).toContain('android.permission.ACCESS_COARSE_LOCATION');
  });

  it.each(['RECORD_AUDIO', 'ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION'])('does not request %s', (name) => {
    expect(requestedNames).not.toContain(`android.permission.${name}`);
  });
});

it('allows no cleartext traffic on iOS', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
});

it('allows no cleartext traffic on Android', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});
