/**
 * A development photo URL names no host, because each phone reaches the computer at its own address and that address
 * changes. The stand-in stores map it to a real one when the photo is displayed.
 */
export const DEV_MEDIA_URL_PREFIX = 'dev-media://';

/** The value of `config/media.photoUrlPattern` in development. */
export const DEV_PHOTO_URL_PATTERN = `${DEV_MEDIA_URL_PREFIX}(photos|dishes)/[A-Za-z0-9_-]+[.](jpg|webp)`;

export function buildUploadedPhotoUrl(fileId: string): string {
  return `${DEV_MEDIA_URL_PREFIX}photos/${fileId}`;
}

export function buildDishImageUrl(dishId: string): string {
  return `${DEV_MEDIA_URL_PREFIX}dishes/${dishId}.webp`;
}
