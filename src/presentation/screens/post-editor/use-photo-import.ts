import type { PhotoImport } from '@application/posts/photo-importer';
import type { AppError } from '@core/app-error';
import type { PhotoSource } from '@domain/posts/device-photos';
import { MAX_PHOTO_COUNT } from '@domain/posts/post';
import type { PostFormValues } from '@domain/posts/post-form';
import { useUserScope } from '@presentation/context/app-context';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

export interface PhotoImportState {
  /** Set from the opening of a picker until its photos are in the form. */
  readonly pendingSource: PhotoSource | null;
  /** True also while the photos of a picker that outlived the app are being recovered. */
  readonly isImporting: boolean;
  readonly error: AppError | null;
  readonly clearError: () => void;
  readonly pickPhotos: (source: PhotoSource) => Promise<void>;
}

export function usePhotoImport({
  getValues,
  setValue,
}: Pick<UseFormReturn<PostFormValues>, 'getValues' | 'setValue'>): PhotoImportState {
  const { photoImporter } = useUserScope();
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [isRecovering, setIsRecovering] = useState(true);
  const [error, setError] = useState<AppError | null>(null);
  const isImporting = isRecovering || pendingSource !== null;

  // Photos that finished encoding after the screen had closed would belong to no draft.
  usePreventRemove(isImporting, () => undefined);

  function countFreeSlots(): number {
    return MAX_PHOTO_COUNT - getValues('photos').length;
  }

  function applyImport(photoImport: PhotoImport): void {
    if (photoImport.error) setError(photoImport.error);
    if (photoImport.photos.length === 0) return;
    setValue('photos', [...getValues('photos'), ...photoImport.photos], { shouldValidate: true });
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setError(null);
    setPendingSource(source);
    applyImport(await photoImporter.pickPhotos(source, countFreeSlots()));
    setPendingSource(null);
  }

  const recoverPhotos = useEffectEvent(() => {
    void photoImporter.recoverPhotos(countFreeSlots()).then((photoImport) => {
      applyImport(photoImport);
      setIsRecovering(false);
    });
  });
  useEffect(() => {
    recoverPhotos();
  }, []);

  return { pendingSource, isImporting, error, clearError: () => setError(null), pickPhotos };
}
