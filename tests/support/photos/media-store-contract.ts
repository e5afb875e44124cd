import { succeed } from '@core/result';
import { buildPhotoFileId, type MediaFile, type MediaStore } from '@domain/posts/media-store';
import type { PhotoRef } from '@domain/posts/post';
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

interface MediaStoreSubject {
  /** Signed in as `userId`. */
  readonly mediaStore: MediaStore;
  readonly userId: string;
  /** The value of `config/media.photoUrlPattern` for this store. */
  readonly photoUrlPattern: string;
  /** Resolves with the content at `url`, or with `null` when there is none. */
  readonly download: (url: string) => Promise<string | null>;
}

/** Declares the tests that every `MediaStore` must pass. */
export function describeMediaStoreContract(
  name: string,
  createSubject: () => MediaStoreSubject | Promise<MediaStoreSubject>,
): void {
  describe(name, () => {
    let subject: MediaStoreSubject;
    let file: MediaFile;

    beforeEach(async () => {
      subject = await createSubject();
      const source = new File(Paths.cache, randomUUID());
      source.write('jpeg bytes');
      file = { fileId: buildPhotoFileId(subject.userId, randomUUID()), uri: source.uri, width: 800, height: 600 };
    });

    async function uploadFile(): Promise<PhotoRef> {
      const result = await subject.mediaStore.upload(file);
      if (!result.ok) throw new Error(`The upload failed with code ${result.error.code}`);
      return result.value;
    }

    const downloadPhoto = ({ url }: PhotoRef) => subject.download(subject.mediaStore.resolveUrl?.(url) ?? url);

    it('returns exactly the fields that the rules accept, under the given fileId', async () => {
      expect(await uploadFile()).toStrictEqual({
        fileId: file.fileId,
        url: expect.stringMatching(`^(?:${subject.photoUrlPattern})$`),
        width: 800,
        height: 600,
      });
    });

    it('serves the content after the source file is deleted', async () => {
      const photo = await uploadFile();

      new File(file.uri).delete();

      expect(await downloadPhoto(photo)).toBe('jpeg bytes');
    });

    it('accepts a repeated upload', async () => {
      await uploadFile();

      expect(await downloadPhoto(await uploadFile())).toBe('jpeg bytes');
    });

    it('keeps no copy of a removed file that was uploaded twice', async () => {
      const photos = [await uploadFile(), await uploadFile()];

      await subject.mediaStore.remove(file.fileId);

      expect(await Promise.all(photos.map(downloadPhoto))).toEqual([null, null]);
    });

    it('accepts the removal of a missing file', async () => {
      expect(await subject.mediaStore.remove(file.fileId)).toEqual(succeed());
    });

    it('returns a failure, and does not reject, for a missing source file', async () => {
      new File(file.uri).delete();

      expect(await subject.mediaStore.upload(file)).toMatchObject({ ok: false });
    });
  });
}
