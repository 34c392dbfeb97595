import { selectSeedText } from '../../seed/language';
import { arrangeThread } from '../arrangeThread';
import { locateField, locateText } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function capturePlacePicker(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const placeRow = page.getByRole('button', { name: `${t('places.title')}, ` });
  const locationButton = page.getByRole('button', { name: t('places.useCurrentLocation') });
  const doneButton = page.getByRole('button', { name: t('ui.done') });
  const searchField = locateField(page, t('places.search'));

  await page.context().grantPermissions([]);
  await openApp('/new-post', (await arrangeThread(server)).uid);
  await placeRow.click();
  await capture('places-empty');
  await locationButton.click();
  await locateText(page, t('places.locationFailures.denied')).waitFor();
  await capture('places-denied');

  await searchField.fill('長久保公園');
  await capture('places-no-results');
  await searchField.fill('藤沢市 長久保公園');
  await capture('places-spot');
  await searchField.fill('尼崎駅');
  await capture('places-namesakes');
  await searchField.fill('fujisawa');
  await capture('places-results');
  await page.getByRole('button', { name: /^藤沢駅/ }).click();
  await locateField(page, t('places.label')).fill(
    selectSeedText({ en: 'Kugenuma Beach', ja: '鵠沼海岸' }),
  );
  await doneButton.click();
  await capture('places-row');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.96612, longitude: 137.81148 });
  await placeRow.click();
  await page.getByRole('button', { name: t('places.remove') }).click();
  await locationButton.click();
  await page.getByRole('img', { name: '奈良井駅' }).waitFor();
  await capture('places-nearby');
}
