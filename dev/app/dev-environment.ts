import type { DeviceAdapters } from '@bootstrap/device-adapters';
import type { MediaStore } from '@domain/posts/media-store';
import type { Persistence } from 'firebase/auth';
import type { BackendAddress } from './emulator-services';

/** What differs between the dev entry on a phone and in a browser. */
export interface DevEnvironment {
  readonly backend: BackendAddress;
  readonly authPersistence: Persistence;
  readonly mediaStore: MediaStore;
  readonly standIns: Partial<DeviceAdapters>;
}
