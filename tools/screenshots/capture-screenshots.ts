import path from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from '../../dev/backend/project-paths';
import type { Backend } from '../../dev/backend/start-backend';
import { seedBackend } from '../../dev/seed/seed-backend';
import { getAdmin } from '../../tests/support/backend/admin';
import { loadModules } from '../load-modules';
import { runWithBackend } from '../run-with-backend';
import { startPreview, type Preview } from './preview';
import { openPreviewPhone, PHONE_VARIANTS, type PhoneVariant } from './preview-phone';
import type { ScenarioModule, ScenarioPhone } from './scenario';

const ANIMATION_SETTLE_MS = 500;
/** What Chromium and Firestore log about a request that a scenario makes fail on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource|@firebase\/firestore/;

const { positionals: scenarioNames, values: options } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true, default: Object.keys(PHONE_VARIANTS) } },
});

/** Returns the errors that the app threw or logged. */
async function captureScenario(
  { runScenario }: ScenarioModule,
  { backend, preview }: { backend: Backend; preview: Preview },
  variant: PhoneVariant,
  outputDirectory: string,
): Promise<string[]> {
  const errors: string[] = [];

  async function openPhone(): Promise<ScenarioPhone> {
    // The seeded users sign in again for each variant, more often than the rate limits allow.
    const { firestore } = getAdmin();
    await Promise.all(
      ['signInCodes', 'rateLimits'].map((name) => firestore.recursiveDelete(firestore.collection(name))),
    );

    const phone = await openPreviewPhone(preview, backend.ports, variant);
    phone.page.on('pageerror', (error) => errors.push(error.message));
    phone.page.on('console', (message) => {
      if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) errors.push(message.text());
    });
    const capture = async (name: string): Promise<void> => {
      const filePath = path.join(outputDirectory, `${name}.png`);
      await phone.page.waitForTimeout(ANIMATION_SETTLE_MS);
      await phone.page.screenshot({ path: filePath, style: '* { outline: none !important; }' });
      console.log(path.relative(PROJECT_DIRECTORY, filePath));
    };
    return { ...phone, capture };
  }

  try {
    await runScenario({ backend, outputDirectory, openPhone });
  } catch (error) {
    errors.push(String(error));
    const lastPage = preview.browser.contexts().at(-1)?.pages()[0];
    await lastPage?.screenshot({ path: path.join(outputDirectory, 'failure.png') });
  }
  await Promise.all(preview.browser.contexts().map((context) => context.close()));
  return errors;
}

runWithBackend(async (backend) => {
  const scenarios = loadModules<ScenarioModule>(path.join(__dirname, 'scenarios'), scenarioNames);
  await seedBackend(backend);
  const preview = await startPreview();
  const errors: string[] = [];
  for (const [variantName, variant] of Object.entries(PHONE_VARIANTS)) {
    if (!options.variant.includes(variantName)) continue;
    const outputDirectory = path.join(PROJECT_DIRECTORY, 'screenshots', variantName);
    for (const scenario of scenarios) {
      errors.push(...(await captureScenario(scenario, { backend, preview }, variant, outputDirectory)));
    }
  }
  await preview.stop();
  if (errors.length > 0) throw new Error(`The scenarios met errors:\n${[...new Set(errors)].join('\n')}`);
});
