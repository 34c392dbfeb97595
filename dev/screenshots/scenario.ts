import type { ServerServices } from '@/functions/src/runtime/services';
import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

export interface ScenarioContext {
  page: Page;
  /** Translates into the variant's language, for locators. */
  t: TFunction;
  /** Writes to the emulators, to arrange a state that the seed lacks. */
  server: ServerServices;
  /** Loads the app at `path`, signed in as `uid` if it is given. */
  openApp: (path: string, uid?: string) => Promise<void>;
  capture: (stateName: string) => Promise<void>;
}

/** Drives the preview through some states. Each export of a file in scenarios/ is one. */
export interface Scenario {
  (context: ScenarioContext): Promise<void>;
  /** Marks a scenario that changes what others show, so that it runs after them, and alone. */
  changesSharedData?: boolean;
}
