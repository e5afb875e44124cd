import type { Post } from '@domain/posts/post';
import { postSchema } from '@domain/posts/post-schema';
import { parseDocument } from '@infrastructure/firebase/parse-document';
import { timestampMsSchema } from '@infrastructure/firebase/timestamp-schema';
import type { DocumentSnapshot } from 'firebase/firestore';
import * as v from 'valibot';

const postDocumentSchema = v.object({
  ...postSchema.entries,
  createdAt: timestampMsSchema,
  updatedAt: timestampMsSchema,
});

const photoFilesSchema = v.object({ photos: v.array(v.object({ fileId: v.string() })) });

/** Returns `null` for a missing or malformed document. */
export function parsePost(snapshot: DocumentSnapshot): Post | null {
  return parseDocument(postDocumentSchema, snapshot);
}

/** Reads only `photos`, so it also works for a post that `parsePost` rejects. Returns `null` if that field is malformed. */
export function parseFileIds(snapshot: DocumentSnapshot): string[] | null {
  return parseDocument(photoFilesSchema, snapshot)?.photos.map((photo) => photo.fileId) ?? null;
}
