import type { ScenarioContext } from './scenario';

/** Loads Timeline as the everyday member, and waits for its first card. */
export async function openTimeline({ page, openApp }: ScenarioContext): Promise<void> {
  await openApp('/', 'haruka');
  await page.getByTestId('post-card').first().waitFor();
}
