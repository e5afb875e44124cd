import { catchAsResult } from '@core/result';
import { withTimeout } from '@core/timeout';
import type { Coordinates, LocationProvider } from '@domain/dishes/map-search';
import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 2_500;

export const locationProvider: LocationProvider = {
  findPosition: async () => {
    // On Android each request includes precise location, so it is not repeated once coarse location is granted.
    const hasPermission =
      (await isPermissionGranted(Location.getForegroundPermissionsAsync)) ||
      (await isPermissionGranted(Location.requestForegroundPermissionsAsync));
    if (!hasPermission) return null;

    // Both requests start now, so the fallback adds no delay.
    const lastKnownPosition = readPosition(() => Location.getLastKnownPositionAsync());
    const currentPosition = readPosition(() =>
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }),
    );
    return (await currentPosition) ?? (await lastKnownPosition);
  },
};

async function isPermissionGranted(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<boolean> {
  const result = await catchAsResult('unexpected', async () => (await getPermission()).granted);
  return result.ok && result.value;
}

async function readPosition(request: () => Promise<Location.LocationObject | null>): Promise<Coordinates | null> {
  const result = await withTimeout(catchAsResult('unexpected', request), POSITION_TIMEOUT_MS);
  return result.ok ? (result.value?.coords ?? null) : null;
}
