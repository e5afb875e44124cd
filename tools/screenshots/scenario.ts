import type { Backend } from '../../dev/backend/start-backend';
import type { PreviewPhone } from './preview-phone';

export interface ScenarioPhone extends PreviewPhone {
  /** Writes `<outputDirectory>/<name>.png`. */
  readonly capture: (name: string) => Promise<void>;
}

/** A scenario runs once for each phone variant against one seeded backend, so it must leave the seed usable. */
export interface ScenarioContext {
  readonly backend: Backend;
  readonly outputDirectory: string;
  readonly openPhone: () => Promise<ScenarioPhone>;
}

/** What each file in `scenarios/` exports. */
export interface ScenarioModule {
  readonly runScenario: (context: ScenarioContext) => Promise<void>;
}
