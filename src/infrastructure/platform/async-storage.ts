import { catchAsResult } from '@core/result';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const asyncStorage: KeyValueStorage = {
  getItem: (key) => catchAsResult('storage_unreadable', () => AsyncStorage.getItem(key)),
  setItem: (key, value) => catchAsResult('storage_failed', () => AsyncStorage.setItem(key, value)),
  removeItems: (keys) =>
    catchAsResult('storage_failed', async () => {
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    }),
  listKeys: (prefix) =>
    catchAsResult('storage_unreadable', async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    ),
};
