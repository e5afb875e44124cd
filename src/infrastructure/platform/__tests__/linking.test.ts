import Constants from 'expo-constants';
import { deepLinks } from '../linking';

jest.mock('expo-constants', () => ({ ...jest.requireActual('expo-constants'), __esModule: true, default: {} }));

const EXPO_GO_CONSTANTS = {
  executionEnvironment: 'storeClient',
  expoConfig: { scheme: 'hapka.dev', hostUri: '127.0.0.1:8081' },
  expoGoConfig: { developer: { tool: 'expo-cli' } },
};

const STORE_BUILD_CONSTANTS = { executionEnvironment: 'bare', expoConfig: { scheme: 'hapka' }, expoGoConfig: null };

it('builds a link from the root link and the path in Expo Go', () => {
  Object.assign(Constants, EXPO_GO_CONSTANTS);

  expect(deepLinks.createUrl('join/0042')).toBe(`${deepLinks.createUrl('')}join/0042`);
});

it("builds a link with the app's scheme in a store build", () => {
  Object.assign(Constants, STORE_BUILD_CONSTANTS);

  expect(deepLinks.createUrl('join/0042')).toBe('hapka://join/0042');
});
