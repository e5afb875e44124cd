import { catchAsResult } from '@core/result';
import { buildBrowserMapUrl } from '@infrastructure/dishes/map-launcher';
import { browserSessionPersistence } from 'firebase/auth';
import { DEV_PORTS, type BackendPorts } from '../../backend/backend-settings';
import { createServerMediaStore } from '../../media/server-media-store';
import type { DevEnvironment } from '../dev-environment';
import { BrowserDatePicker } from './browser-date-picker';
import { createBrowserExportFile } from './browser-export-file';
import { browserNetworkMonitor } from './browser-network-monitor';
import { createBrowserPhotoFiles, readBrowserFile } from './browser-photo-files';
import { browserShareSheet } from './browser-share-sheet';
import { captureBrowserView } from './capture-browser-view';
import { emulateTouchPresses } from './emulate-touch';
import { tabStorage } from './tab-storage';

declare global {
  interface Window {
    /** Set by `npm run screenshots`, whose backend runs on free ports. */
    hapkaBackendPorts?: BackendPorts;
  }
}

/** Each browser tab is a separate device: sign-in and storage live in its sessionStorage. */
export function createBrowserEnvironment(): DevEnvironment {
  emulateTouchPresses();
  const backend = { host: window.location.hostname, ports: window.hapkaBackendPorts ?? DEV_PORTS };
  const mediaStore = createServerMediaStore(backend, readBrowserFile);
  return {
    backend,
    mediaStore,
    authPersistence: browserSessionPersistence,
    standIns: {
      storage: tabStorage,
      photoFiles: createBrowserPhotoFiles(mediaStore),
      exportFile: createBrowserExportFile(),
      networkMonitor: browserNetworkMonitor,
      shareSheet: browserShareSheet,
      DatePicker: BrowserDatePicker,
      captureView: captureBrowserView,
      mapLauncher: {
        openSearch: (search) => catchAsResult('map_unavailable', () => void window.open(buildBrowserMapUrl(search))),
      },
      openSettings: () => catchAsResult('unexpected', () => window.alert('On a phone this opens the system settings.')),
    },
  };
}
