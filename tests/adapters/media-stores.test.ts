import { File } from 'expo-file-system';
import { FakeMediaStore } from '../../dev/media/fake-media-store';
import { DEV_PHOTO_URL_PATTERN } from '../../dev/media/media-url';
import { createServerMediaStore } from '../../dev/media/server-media-store';
import { getBackendAddresses } from '../support/backend/backend-addresses';
import { describeMediaStoreContract } from '../support/photos/media-store-contract';

const DEV_SETTINGS = { userId: 'user-a', photoUrlPattern: DEV_PHOTO_URL_PATTERN };

describeMediaStoreContract('FakeMediaStore', () => ({
  ...DEV_SETTINGS,
  mediaStore: new FakeMediaStore(),
  download: async (url) => (new File(url).exists ? new File(url).text() : null),
}));

describeMediaStoreContract('the store on the development media server', () => ({
  ...DEV_SETTINGS,
  mediaStore: createServerMediaStore(getBackendAddresses(), (uri) => new File(uri).bytes()),
  download: async (url) => {
    const response = await fetch(url);
    return response.ok ? response.text() : null;
  },
}));
