import { getPeriodAt } from '@/domain/history/period';
import { subMonths } from 'date-fns/subMonths';
import { locateText } from '../pageActions';
import { stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

export async function captureHistory(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  const { year, month } = getPeriodAt(subMonths(new Date(), 1));
  const monthPicker = page.getByRole('button', { name: new RegExp(`^${t('history.month')}, `) });
  const allMonthsOption = page.getByRole('radio', { name: t('history.allMonths') });
  await openApp('/history', 'haruka');
  await page.getByRole('button', { name: `${t('history.year')}, ` }).click();
  await page.getByRole('radio', { name: t('history.yearLabel', { year }) }).click();
  await monthPicker.click();
  await capture('history-month-picker');
  await allMonthsOption.click();
  await page.getByTestId('activity-row').first().waitFor();
  await capture('history-year');

  await monthPicker.click();
  await page
    .getByRole('radiogroup')
    .filter({ has: allMonthsOption })
    .getByRole('radio')
    .nth(month)
    .click();
  await page.getByTestId('activity-row').first().waitFor();
  await capture('history-month');
  await page
    .getByRole('button', { name: `, ${t('history.activityCount', { count: 1 })}` })
    .last()
    .click();
  await capture('history-day');

  await page.getByRole('button', { name: t('history.menu') }).click();
  await page.getByRole('button', { name: t('shareCards.monthTitle') }).click();
  await page.getByTestId('share-card').waitFor();
  await capture('share-card-month');
}

export async function captureCurrentHistory(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/history', 'haruka');
  await page.getByTestId('activity-row').first().hover();
  await capture('history');
  await page.mouse.wheel(0, 420);
  await capture('history-private-and-confirmed');

  await page
    .getByRole('button', {
      name: t('categories.filter.button', { category: t('categories.filter.all') }),
    })
    .click();
  await page.getByRole('radio', { name: t('categories.disaster.full') }).click();
  await locateText(page, t('history.clearCategory')).waitFor();
  await capture('history-filtered-empty');
}

export async function captureEmptyHistory(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  const year = t('history.yearLabel', { year: getPeriodAt(new Date()).year });
  await openApp('/history', 'nozomi');
  await locateText(page, t('history.emptyMessage')).waitFor();
  await capture('history-empty');

  await stallReads(page);
  await page.getByRole('button', { name: t('history.showYear', { year }) }).click();
  await capture('history-loading');
  await page.context().setOffline(true);
  await capture('history-offline');
}

export async function captureRankCard(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/profile', 'takeshi');
  await page.getByRole('button', { name: t('shareCards.rankTitle') }).click();
  await capture('share-card-rank');
  await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: t('shareCards.shareImage') }).click(),
  ]);
}
