import { readProductionSettings } from '../production-settings';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_CONTACT_EMAIL: ' ekip@example.test ',
  });
});

it('reads the settings from the environment', () => {
  expect(readProductionSettings()).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
    contactEmail: 'ekip@example.test',
  });
});

it('names each variable that is missing or blank', () => {
  Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_FIREBASE_API_KEY');
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_APP_ID: ' ' });

  expect(readProductionSettings).toThrow('without EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.');
});
