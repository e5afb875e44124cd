import { failWith, succeed } from '@core/result';
import { PHOTO_SIZE_LIMIT_BYTES } from '@domain/posts/device-photos';
import { createPostEnvironment, flushPromises } from '../__fixtures__/post-environment';

async function setUpSelection(sizesBytes: number[]) {
  const environment = createPostEnvironment();
  environment.photoPicker.pickPhotos.mockResolvedValue(
    succeed(sizesBytes.map((sizeBytes) => ({ uri: 'picked', sizeBytes }))),
  );
  return { ...environment, ...(await environment.launchStores()) };
}

it('refuses a photo of 10 MB and keeps a smaller one', async () => {
  const { photoImporter } = await setUpSelection([PHOTO_SIZE_LIMIT_BYTES, PHOTO_SIZE_LIMIT_BYTES - 1]);

  const { photos, error } = await photoImporter.pickPhotos('gallery', 5);

  expect([photos.length, error?.code]).toEqual([1, 'photo_too_large']);
});

it('keeps the other photos when one cannot be decoded', async () => {
  const { photoImporter, encodePhoto } = await setUpSelection([1, 1, 1]);
  encodePhoto.mockResolvedValueOnce(failWith('photo_unreadable'));

  const { photos, error } = await photoImporter.pickPhotos('gallery', 5);

  expect([photos.length, error?.code]).toEqual([2, 'photo_unreadable']);
});

it("saves a photo under a file id that starts with its owner's id", async () => {
  const { photoImporter, localFileIds } = await setUpSelection([1]);

  await photoImporter.pickPhotos('camera', 5);

  expect([...localFileIds]).toEqual([expect.stringMatching(/^user-a_.+\.jpg$/)]);
});

it('leaves no file when the app is killed while the second photo is encoding', async () => {
  const { photoImporter, encodePhoto, localFileIds } = await setUpSelection([1, 1]);
  encodePhoto
    .mockResolvedValueOnce(succeed({ uri: 'encoded', width: 800, height: 600 }))
    .mockReturnValueOnce(new Promise(() => undefined));

  void photoImporter.pickPhotos('gallery', 5);
  await flushPromises();

  expect(encodePhoto).toHaveBeenCalledTimes(2);
  expect([...localFileIds]).toEqual([]);
});
