import type { ServerContext } from '../../functions/src/shared/server-context';
import { connectAdmin } from '../backend/connect-admin';
import type { Backend } from '../backend/start-backend';
import { seedAccounts } from './seed-accounts';
import { seedJournals } from './seed-journals';
import { seedMediaConfig } from './seed-media-config';
import { seedPosts } from './seed-posts';
import { seedReports } from './seed-reports';

type SeedStep = (context: ServerContext) => Promise<void>;

/** Run in this order. */
const SEED_STEPS: Readonly<Record<string, SeedStep>> = {
  accounts: seedAccounts,
  journals: seedJournals,
  mediaConfig: seedMediaConfig,
  posts: seedPosts,
  reports: seedReports,
};

/** Runs each seed step that the backend's data has not had yet. The document `config/seed` lists the completed ones. */
export async function seedBackend(backend: Backend): Promise<void> {
  const context = connectAdmin(backend);
  const completedStepsReference = context.firestore.doc('config/seed');
  const completedSteps = (await completedStepsReference.get()).data() ?? {};
  for (const [stepName, runStep] of Object.entries(SEED_STEPS)) {
    if (stepName in completedSteps) continue;
    await runStep(context);
    await completedStepsReference.set({ [stepName]: true }, { merge: true });
  }
}
