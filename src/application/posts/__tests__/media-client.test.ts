import { succeed } from '@core/result';
import { createMediaClient, UPLOAD_TIMEOUT_MS } from '../media-client';

const FILE = { fileId: 'photo.jpg', uri: 'local/photo.jpg', width: 800, height: 600 };

async function timeOutUnsettledUpload() {
  const mediaStore = {
    upload: jest.fn().mockReturnValue(new Promise(() => undefined)),
    remove: jest.fn().mockResolvedValue(succeed()),
  };
  const mediaClient = createMediaClient(mediaStore);
  void mediaClient.upload(FILE);
  await jest.advanceTimersByTimeAsync(UPLOAD_TIMEOUT_MS);
  return { mediaStore, mediaClient };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('aborts an upload at its timeout', async () => {
  const { mediaStore } = await timeOutUnsettledUpload();

  expect(mediaStore.upload).toHaveBeenCalledWith(FILE, expect.objectContaining({ aborted: true }));
});

it('removes a file whose aborted upload never settles', async () => {
  const { mediaClient } = await timeOutUnsettledUpload();

  const removal = mediaClient.remove(FILE.fileId);
  await jest.runAllTimersAsync();

  expect(await removal).toEqual(succeed());
});
