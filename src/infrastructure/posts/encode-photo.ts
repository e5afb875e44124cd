import { catchAsResult } from '@core/result';
import type { EncodedPhoto, EncodePhoto } from '@domain/posts/device-photos';
import { MAX_PHOTO_EDGE_PX } from '@domain/posts/post';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** A small photo is encoded too: the picker keeps EXIF and GPS data, and saving decoded pixels drops them. */
export const encodePhoto: EncodePhoto = (sourceUri) => catchAsResult('photo_unreadable', () => renderJpeg(sourceUri));

async function renderJpeg(sourceUri: string): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let downscaled: ImageRef | undefined;
  try {
    // The size comes from the decoded image, because the picker can report it before the EXIF rotation.
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE_PX) {
      const size = original.width >= original.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
      downscaled = await context.resize(size).renderAsync();
    }
    const image = downscaled ?? original;
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, width, height };
  } finally {
    // The bitmaps are native memory, which would otherwise wait for the garbage collector.
    downscaled?.release();
    original?.release();
    context.release();
  }
}
