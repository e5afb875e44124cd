import type { CallableRequest } from 'firebase-functions/https';
import * as v from 'valibot';

import { MODERATION_ACTIONS, type ModerationAction } from '@domain/moderation/report';
import { INITIAL_MODERATION_STATE, type PostModerationState } from '@domain/posts/post';

import { getPostReference } from '../posts/post-store';
import { documentIdSchema } from '../shared/document-id-schema';
import { parseArguments } from '../shared/parse-arguments';
import { createRefusal } from '../shared/refusal';
import type { ServerContext } from '../shared/server-context';
import { queryOpenReportsOfPost } from './report-store';
import { requireModerator } from './require-moderator';

const argumentsSchema = v.object({ postId: documentIdSchema, action: v.picklist(MODERATION_ACTIONS) });

const STATE_BY_ACTION: Record<ModerationAction, PostModerationState> = {
  hide: { status: 'hidden', hiddenReason: 'moderator', reportCount: 0 },
  restore: INITIAL_MODERATION_STATE,
};

/** Hides or restores a post, and resolves its open reports. */
export async function moderatePost(context: ServerContext, request: CallableRequest<unknown>): Promise<void> {
  const { firestore } = context;
  await requireModerator(context, request);
  const { postId, action } = parseArguments(argumentsSchema, request.data);

  await firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(getPostReference(firestore, postId));
    if (!post.exists) throw createRefusal('post_not_found');
    const openReports = await transaction.get(queryOpenReportsOfPost(firestore, postId));

    for (const report of openReports.docs) transaction.update(report.ref, { status: 'resolved' });
    transaction.update(post.ref, STATE_BY_ACTION[action]);
  });
}
