import type { AppError } from '@core/app-error';
import { failWith, succeed, type Result } from '@core/result';
import type { CreateId } from '@domain/platform/device';
import {
  PHOTO_SIZE_LIMIT_BYTES,
  type EncodedPhoto,
  type EncodePhoto,
  type PhotoFiles,
  type PhotoPicker,
  type PhotoSource,
  type SelectedPhoto,
} from '@domain/posts/device-photos';
import { buildPhotoFileId } from '@domain/posts/media-store';
import type { FormPhoto } from '@domain/posts/post-form';

export interface PhotoImporterPorts {
  readonly photoPicker: PhotoPicker;
  readonly encodePhoto: EncodePhoto;
  readonly photoFiles: PhotoFiles;
  readonly createId: CreateId;
}

export interface PhotoImport {
  readonly photos: readonly FormPhoto[];
  /** Why some or all of the chosen photos are not in `photos`. */
  readonly error: AppError | null;
}

/** Turns at most `maxCount` chosen photos into files that a draft can refer to. */
export interface PhotoImporter {
  readonly pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PhotoImport>;
  readonly recoverPhotos: (maxCount: number) => Promise<PhotoImport>;
}

export function createPhotoImporter(
  userId: string,
  { photoPicker, encodePhoto, photoFiles, createId }: PhotoImporterPorts,
): PhotoImporter {
  async function encodePhotos(pickedPhotos: readonly SelectedPhoto[]): Promise<Result<EncodedPhoto>[]> {
    const results: Result<EncodedPhoto>[] = [];
    // One at a time: a decoded 48-megapixel photo takes about 200 MB of memory.
    for (const { uri, sizeBytes } of pickedPhotos) {
      results.push(sizeBytes >= PHOTO_SIZE_LIMIT_BYTES ? failWith('photo_too_large') : await encodePhoto(uri));
    }
    return results;
  }

  async function savePhoto({ uri, width, height }: EncodedPhoto): Promise<Result<FormPhoto>> {
    const fileId = buildPhotoFileId(userId, createId());
    const result = await photoFiles.save(fileId, uri);
    return result.ok ? succeed({ fileId, url: null, width, height }) : result;
  }

  async function importSelection(selection: Result<SelectedPhoto[]>, maxCount: number): Promise<PhotoImport> {
    if (!selection.ok) return { photos: [], error: selection.error };
    const photos: FormPhoto[] = [];
    let error: AppError | null = selection.value.length > maxCount ? { code: 'too_many_photos' } : null;
    // Encoding takes seconds. If the app is killed meanwhile, its output is in the cache, which the system clears.
    for (const encodedPhoto of await encodePhotos(selection.value.slice(0, maxCount))) {
      const result = encodedPhoto.ok ? await savePhoto(encodedPhoto.value) : encodedPhoto;
      if (result.ok) photos.push(result.value);
      else error = result.error;
    }
    return { photos, error };
  }

  return {
    pickPhotos: async (source, maxCount) => importSelection(await photoPicker.pickPhotos(source, maxCount), maxCount),
    recoverPhotos: async (maxCount) => importSelection(await photoPicker.recoverPhotos(), maxCount),
  };
}
