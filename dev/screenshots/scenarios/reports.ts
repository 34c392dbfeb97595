import { selectSeedText } from '../../seed/language';
import { exportReport } from '../exportReport';
import { locateField, locateText, pressButton } from '../pageActions';
import { stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

export async function captureActivityReport(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/activity-report', 'haruka');
  await locateText(page, t('history.hoursByMonth')).waitFor();
  await capture('activity-report');

  await page.getByRole('button', { name: t('activityReport.identity') }).click();
  await locateField(page, t('activityReport.fullName')).fill(
    selectSeedText({ en: 'Haruka Ishii', ja: '石井 遥' }),
  );
  await locateField(page, t('activityReport.affiliation')).fill(
    selectSeedText({ en: 'Kugenuma High School', ja: '鵠沼高等学校' }),
  );
  await capture('activity-report-name');
  await pressButton(page, t('profileForm.save'));
  await exportReport(context, 'activity-report');

  await page.getByRole('button', { name: t('activityReport.categories') }).click();
  await page.getByRole('checkbox', { name: t('categories.litter.full') }).click();
  await capture('activity-report-categories');
}

export async function captureEmptyReport(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  const periodRow = page.getByRole('button', { name: t('activityReport.period') });
  await openApp('/activity-report', 'nozomi');
  await locateText(page, t('activityReport.emptyTitle')).waitFor();
  await periodRow.click();
  await capture('activity-report-periods');
  await page.getByRole('radio', { name: t('activityReport.customRange') }).click();
  await capture('activity-report-empty');

  await stallReads(page);
  await periodRow.click();
  await page.getByRole('radio', { name: t('activityReport.allTime') }).click();
  await capture('activity-report-loading');
}

export async function captureHostReport(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/host-report', 'takeshi');
  await locateText(page, t('hostReport.people')).waitFor();
  await capture('host-report');
  await exportReport(context, 'host-report');
}
