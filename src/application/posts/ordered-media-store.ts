import type { MediaStore } from '@domain/posts/media-store';

/** Makes a removal wait for the file's uploads: one that timed out is still running and would restore the file. */
export function createOrderedMediaStore(mediaStore: MediaStore): MediaStore {
  const uploadsByFileId = new Map<string, Promise<unknown>>();
  return {
    upload: (file) => {
      const upload = mediaStore.upload(file);
      uploadsByFileId.set(file.fileId, Promise.all([uploadsByFileId.get(file.fileId), upload]));
      return upload;
    },
    remove: async (fileId) => {
      await uploadsByFileId.get(fileId);
      return mediaStore.remove(fileId);
    },
  };
}
