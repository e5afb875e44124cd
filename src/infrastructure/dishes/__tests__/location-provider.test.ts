import * as Location from 'expo-location';
import { locationProvider } from '../location-provider';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const SOFIA = { latitude: 42.698, longitude: 23.322 };
const PLOVDIV = { latitude: 42.135, longitude: 24.745 };

const getPermission = Location.getForegroundPermissionsAsync as jest.Mock;
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;
const getLastKnownPosition = Location.getLastKnownPositionAsync as jest.Mock;

async function findPositionWithin(durationMs: number) {
  const onSettled = jest.fn();
  void locationProvider.findPosition().then(onSettled);
  await jest.advanceTimersByTimeAsync(durationMs);
  return onSettled.mock.calls[0]?.[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  getPermission.mockResolvedValue({ granted: false });
  requestPermission.mockReset().mockResolvedValue({ granted: true });
  getCurrentPosition.mockResolvedValue({ coords: SOFIA });
  getLastKnownPosition.mockResolvedValue({ coords: PLOVDIV });
});

it('prefers the current position', async () => {
  expect(await findPositionWithin(0)).toEqual(SOFIA);
});

it('does not request a permission that is already granted', async () => {
  getPermission.mockResolvedValue({ granted: true });

  expect(await findPositionWithin(0)).toEqual(SOFIA);
  expect(requestPermission).not.toHaveBeenCalled();
});

it('returns null when permission is denied', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await findPositionWithin(0)).toBeNull();
});

it('uses the last known position when location services are off', async () => {
  getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await findPositionWithin(0)).toEqual(PLOVDIV);
});

it('uses the last known position within 3 s when the current one never arrives', async () => {
  getCurrentPosition.mockReturnValue(new Promise(() => undefined));

  expect(await findPositionWithin(3_000)).toEqual(PLOVDIV);
});

it('returns null within 3 s when neither position arrives', async () => {
  getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  getLastKnownPosition.mockReturnValue(new Promise(() => undefined));

  expect(await findPositionWithin(3_000)).toBeNull();
});
