import { aboutMessages } from './about-messages';
import { accountMessages } from './account-messages';
import { authMessages } from './auth-messages';
import { commonMessages } from './common-messages';
import { couplesMessages } from './couples-messages';
import { dietMessages } from './diet-messages';
import { dishMessages } from './dish-messages';
import { journalMessages } from './journal-messages';
import { listMessages } from './list-messages';
import { moderationMessages } from './moderation-messages';
import { onboardingMessages } from './onboarding-messages';
import { postEditorMessages } from './post-editor-messages';
import { postMessages } from './post-messages';

/** Every Bulgarian interface text, one file a feature. The texts of failures are in `describe-error.ts`. */
export const messages = {
  common: commonMessages,
  onboarding: onboardingMessages,
  dishes: dishMessages,
  diets: dietMessages,
  auth: authMessages,
  journal: journalMessages,
  couples: couplesMessages,
  lists: listMessages,
  posts: postMessages,
  postEditor: postEditorMessages,
  moderation: moderationMessages,
  account: accountMessages,
  about: aboutMessages,
} as const;
