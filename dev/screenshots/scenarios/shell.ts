import { USERS } from '@/domain/users/user';
import { getCollection } from '@/functions/src/runtime/database';
import { createMember } from '../createMember';
import { locateText } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function captureNotFound(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/missing-page', 'haruka');
  await locateText(page, t('shell.notFoundTitle')).waitFor();
  await capture('not-found');
}

export async function captureConfigurationError(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/?missingConfiguration');
  await locateText(page, t('shell.configurationTitle')).waitFor();
  await capture('configuration-error');
}

export async function captureCrash(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server);
  await getCollection(server, USERS).doc(uid).update({ prefecture: '99' });
  await openApp('/profile', uid);
  await locateText(page, t('ui.errorTitle')).waitFor();
  await capture('crash');
}
