import { catchAsResult } from '@core/result';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';

export const tabStorage: KeyValueStorage = {
  getItem: (key) => catchAsResult('storage_unreadable', () => sessionStorage.getItem(key)),
  setItem: (key, value) => catchAsResult('storage_failed', () => sessionStorage.setItem(key, value)),
  removeItems: (keys) => catchAsResult('storage_failed', () => keys.forEach((key) => sessionStorage.removeItem(key))),
  listKeys: (prefix) =>
    catchAsResult('storage_unreadable', () => Object.keys(sessionStorage).filter((key) => key.startsWith(prefix))),
};
