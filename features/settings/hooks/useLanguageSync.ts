import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { languageSchema } from '@/domain/users/settings';
import { useSession } from '@/features/auth/hooks/useSession';
import { fetchSettings, saveSettings } from '@/features/users/services/settingsRepository';
import type { Account } from '@/shared/account/account';
import { getAppLanguage } from '@/shared/i18n/i18n';
import { useIsOnline } from '@/shared/network/connectivity';

const SYNCED_LANGUAGE = { name: 'synced-language', version: 1, schema: languageSchema };

/** Tells the server which language the app shows, so that push notifications match it. */
export function useLanguageSync(): void {
  const session = useSession();
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const account =
    session.status === 'ready' && session.user.status === 'active' ? session.account : null;

  useEffect(() => {
    // A failure needs no message: the next start or reconnection repeats the write.
    if (account && isOnline) syncLanguage(account).catch(() => undefined);
  }, [account, isOnline, language]);
}

async function syncLanguage(account: Account): Promise<void> {
  const language = getAppLanguage();
  if ((await account.storage.read(SYNCED_LANGUAGE)) === language) return;
  // A pending write would delay the first value of the settings' listener.
  await fetchSettings(account);
  // Until the write is confirmed, the server's value is unknown.
  await account.storage.remove(SYNCED_LANGUAGE);
  await saveSettings(account, { language });
  await account.storage.write(SYNCED_LANGUAGE, language);
}
