import type { ServerServices } from '@/functions/src/runtime/services';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { createI18n } from '@/shared/i18n/createI18n';
import { signInWithCustomToken } from 'firebase/auth';
import type { Browser } from 'playwright-core';
import type { Scenario } from './scenario';
import type { Variant } from './variants';

const OUTPUT_DIRECTORY = '.output/screenshots';
const ANIMATION_TIMEOUT_MS = 900;
const PAGE_LOAD_TIMEOUT_MS = 240_000;

const EXPECTED_CONSOLE_ERRORS = [
  // Logged for each failed request, which the offline and error states cause on purpose.
  'Failed to load resource',
  'Could not reach Cloud Firestore',
  // The render error that captureCrash causes.
  'code (99) is not a prefecture code',
  // Logged by react-native-modal in a browser.
  'Accessing element.ref was removed',
];

export interface Preview {
  appUrl: URL;
  browser: Browser;
  firebase: FirebaseClients;
  server: ServerServices;
}

/** Runs `scenario` in a fresh browser profile, and returns its failures and console errors. */
export async function runScenario(
  preview: Preview,
  scenario: Scenario,
  variant: Variant,
): Promise<string[]> {
  const { appUrl, browser, firebase, server } = preview;
  const { language, colorScheme, viewport } = variant;
  const page = await browser.newPage({
    locale: language,
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
    baseURL: appUrl.href,
  });
  const { t } = createI18n(language);
  const errors: string[] = [];

  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isExpected = EXPECTED_CONSOLE_ERRORS.some((text) => message.text().includes(text));
    if (message.type() === 'error' && !isExpected) errors.push(message.text());
  });

  async function openApp(path: string, uid?: string): Promise<void> {
    if (uid) {
      const { user } = await signInWithCustomToken(
        firebase.auth,
        await server.auth.createCustomToken(uid),
      );
      await page.addInitScript(
        (userJson) => localStorage.setItem('firebase:authUser:dev:[DEFAULT]', userJson),
        JSON.stringify(user),
      );
    }
    await page.goto(path, { timeout: PAGE_LOAD_TIMEOUT_MS });
  }

  async function capture(stateName: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${stateName}.png` });
  }

  try {
    await scenario({ page, t, server, openApp, capture });
  } catch (error) {
    errors.push(String(error));
    await capture(`failed-${scenario.name}`);
  }
  await page.close();
  return errors;
}
