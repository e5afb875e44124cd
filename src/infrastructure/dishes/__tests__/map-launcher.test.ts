import { failWith } from '@core/result';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { mapLauncher } from '../map-launcher';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('centres the search on the rounded position, with decimal points', async () => {
  await mapLauncher.openSearch({ query: 'pizza', position: { latitude: 42.697708, longitude: 23.321868 } });

  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? 'https://maps.apple.com/?q=pizza&sll=42.698,23.322' : 'geo:42.698,23.322?q=pizza',
  );
});

it('encodes an ampersand, quotes and parentheses once', async () => {
  await mapLauncher.openSearch({ query: 'a & "b" (c)', position: null });

  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/\?q=a%20%26%20%22b%22%20%28c%29$/));
});

it('opens the browser when no map app accepts the link', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await mapLauncher.openSearch({ query: 'pizza', position: null });

  expect(openBrowserAsync).toHaveBeenCalledWith('https://www.google.com/maps/search/?api=1&query=pizza');
});

it('fails when the browser does not open either', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found'));
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No browser'));

  expect(await mapLauncher.openSearch({ query: 'pizza', position: null })).toEqual(failWith('map_unavailable'));
});
