import { MINIMUM_VERSIONS } from '@/domain/appVersions/minimumVersion';
import { getCollection } from '@/functions/src/runtime/database';
import { locateText } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function captureUpdateRequired(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const minimumVersion = getCollection(server, MINIMUM_VERSIONS).doc('web');
  await minimumVersion.set({ version: '99.0.0', storeUrl: 'https://store.example.com/ichizen' });
  try {
    await openApp('/');
    await locateText(page, t('shell.update.title')).waitFor();
    await capture('update-required');
  } finally {
    await minimumVersion.delete();
  }
}
captureUpdateRequired.changesSharedData = true;
