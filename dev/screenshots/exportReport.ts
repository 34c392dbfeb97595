import { pressButton } from './pageActions';
import type { ScenarioContext } from './scenario';

/** Saves the open report as `.output/screenshots/<name>-<language>.pdf` and `.csv`. */
export async function exportReport({ page, t }: ScenarioContext, name: string): Promise<void> {
  const [reportPage] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, t('activityReport.exportPdf')),
  ]);
  await reportPage.waitForLoadState();
  const language = await reportPage.locator('html[lang]').getAttribute('lang');
  const basePath = `.output/screenshots/${name}-${language}`;
  await reportPage.pdf({ path: `${basePath}.pdf`, preferCSSPageSize: true });
  await reportPage.close();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, t('activityReport.exportCsv')),
  ]);
  await download.saveAs(`${basePath}.csv`);
}
