import type { ServerContext } from '../../functions/src/shared/server-context';
import { DEV_PHOTO_URL_PATTERN } from '../media/media-url';

/** The rules accept no post without this document. */
export async function seedMediaConfig({ firestore }: ServerContext): Promise<void> {
  await firestore.doc('config/media').set({ photoUrlPattern: DEV_PHOTO_URL_PATTERN });
}
