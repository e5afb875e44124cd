import type { AppScopePorts } from '@application/app-scope';
import { createFirebaseAccountService } from '@infrastructure/account/firebase-account-service';
import { createFirebaseAuthService } from '@infrastructure/auth/firebase-auth-service';
import { createFirebaseProfileService } from '@infrastructure/auth/firebase-profile-service';
import { createFirebaseCouplesService } from '@infrastructure/couples/firebase-couples-service';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { createFirebaseJournalService } from '@infrastructure/journal/firebase-journal-service';
import { createFirebaseBlockService } from '@infrastructure/moderation/firebase-block-service';
import { createFirebaseModerationService } from '@infrastructure/moderation/firebase-moderation-service';
import { createFirebaseReportService } from '@infrastructure/moderation/firebase-report-service';
import { createFirebasePostService } from '@infrastructure/posts/firebase-post-service';
import { createFirebaseSavedRecipeService } from '@infrastructure/saved-recipes/firebase-saved-recipe-service';

/** By convention, the name of every port that reaches the server ends with `Service`. */
export type FirebaseAdapters = Pick<AppScopePorts, keyof AppScopePorts & `${string}Service`>;

/** Imports nothing from React Native, so benchmarks run the same adapters in Node. */
export function createFirebaseAdapters(client: FirebaseClient): FirebaseAdapters {
  return {
    authService: createFirebaseAuthService(client),
    profileService: createFirebaseProfileService(client),
    journalService: createFirebaseJournalService(client),
    couplesService: createFirebaseCouplesService(client),
    postService: createFirebasePostService(client),
    savedRecipeService: createFirebaseSavedRecipeService(client),
    reportService: createFirebaseReportService(client),
    blockService: createFirebaseBlockService(client),
    moderationService: createFirebaseModerationService(client),
    accountService: createFirebaseAccountService(client),
  };
}
