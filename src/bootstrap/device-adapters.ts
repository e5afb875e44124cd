import { exportFile } from '@infrastructure/account/export-file';
import { locationProvider } from '@infrastructure/dishes/location-provider';
import { mapLauncher } from '@infrastructure/dishes/map-launcher';
import { asyncStorage } from '@infrastructure/platform/async-storage';
import { composeEmail } from '@infrastructure/platform/compose-email';
import { foregroundMonitor } from '@infrastructure/platform/foreground-monitor';
import { deepLinks, openSettings } from '@infrastructure/platform/linking';
import { createNetworkMonitor } from '@infrastructure/platform/network-monitor';
import { shareSheet } from '@infrastructure/platform/share-sheet';
import { encodePhoto } from '@infrastructure/posts/encode-photo';
import { photoFiles } from '@infrastructure/posts/photo-files';
import { photoPicker } from '@infrastructure/posts/photo-picker';
import { captureView } from '@presentation/adapters/capture-view';
import { NativeDatePicker } from '@presentation/adapters/native-date-picker';
import { toaster } from '@presentation/adapters/toaster';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { Adapters } from './create-app';
import type { FirebaseAdapters } from './firebase-adapters';

export type DeviceAdapters = Omit<Adapters, keyof FirebaseAdapters | 'contactEmail'>;

export function createDeviceAdapters(): DeviceAdapters {
  return {
    storage: asyncStorage,
    clock: { getTimeMs: () => Date.now() },
    createId: randomUUID,
    getRandom: Math.random,
    networkMonitor: createNetworkMonitor(),
    foregroundMonitor,
    locationProvider,
    mapLauncher,
    shareSheet,
    deepLinks,
    openSettings,
    composeEmail,
    exportFile,
    photoPicker,
    encodePhoto,
    photoFiles,
    toaster,
    DatePicker: NativeDatePicker,
    captureView,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
