import { createMember } from '../createMember';
import { locateField, locateText, pressButton } from '../pageActions';
import { rejectReads, stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

async function openLocal({ page, t }: ScenarioContext): Promise<void> {
  await page.getByRole('tab', { name: t('timeline.tabs.local') }).click();
}

async function waitForAreaPosts({ page }: ScenarioContext): Promise<void> {
  await page.getByTestId('area-list').last().getByTestId('post-card').first().waitFor();
}

export async function captureLocalAndMap(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  const prefectureRow = page.getByRole('button', { name: /^(Kanagawa|神奈川県), / });
  const townRow = page.getByRole('button', { name: /^(Fujisawa|藤沢市), / });

  await openApp('/', 'haruka');
  await openLocal(context);
  await waitForAreaPosts(context);
  await capture('local');
  await pressButton(page, t('areas.map'));
  await prefectureRow.waitFor();
  await capture('map');
  await prefectureRow.click();
  await townRow.waitFor();
  await capture('map-prefecture');
  await townRow.click();
  await waitForAreaPosts(context);
  await capture('map-town');

  await openApp('/map/03');
  await locateText(page, t('areas.noTownsTitle')).waitFor();
  await capture('map-prefecture-empty');
}

export async function captureFirstTown(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const searchField = locateField(page, t('places.areaPicker.search'));
  const townRow = page.getByRole('button', { name: /^(Hayama|葉山町), / });

  await openApp('/', await createMember(server));
  await openLocal(context);
  await locateText(page, t('areas.promptTitle')).waitFor();
  await capture('local-no-town');
  await pressButton(page, t('areas.chooseTown'));
  await searchField.fill('はやま');
  await townRow.waitFor();
  await capture('local-search');
  await townRow.click();
  await waitForAreaPosts(context);
  await capture('local-empty');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.4599, longitude: 139.596 });
  await pressButton(page, /^(Area, |地域、)/);
  await pressButton(page, t('places.useCurrentLocation'));
  await locateText(page, t('places.areaPicker.nearest')).waitFor();
  await capture('local-picker');
  await pressButton(page, /^(Hodogaya|横浜市保土ケ谷区)/);
  await waitForAreaPosts(context);
  await capture('local-other-town');
}

export async function captureAreaFailures(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/', 'koharu');
  await page.getByTestId('post-card').first().waitFor();
  await rejectReads(page, 'areaTotals');
  await openLocal(context);
  await locateText(page, t('areas.reloadTotal')).waitFor();
  await capture('local-total-error');
  await pressButton(page, t('areas.map'));
  await locateText(page, t('ui.errorTitle')).waitFor();
  await capture('map-error');
  await stallReads(page);
  await pressButton(page, t('ui.retry'));
  await capture('map-loading');
}
