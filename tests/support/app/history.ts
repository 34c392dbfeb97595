import { getPeriodAt } from '@/domain/history/period';
import { pressButton, selectOption } from './actions';

/** Every month of this year is in the past, on whatever date a test runs. */
export const LAST_YEAR = getPeriodAt(new Date()).year - 1;

export async function selectYear(label) {
  await pressButton(/^Year, /);
  await selectOption(String(label));
}

export async function selectMonth(name) {
  await pressButton(/^Month, /);
  await selectOption(name);
}
