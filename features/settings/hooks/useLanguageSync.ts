import { useEffect } from 'react';
import { languageSchema } from '@/domain/users/settings';
import { fetchSettings, saveSettings } from '@/features/users/services/settingsRepository';
import { useAccount, type Account } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { getAppLanguage } from '@/shared/i18n/i18n';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';

const SYNCED_LANGUAGE = { name: 'synced-language', version: 1, schema: languageSchema };

/** Tells the server which language the app shows, so that push notifications match it. */
export function useLanguageSync(): void {
  const account = useAccount();
  const isActive = useCurrentUser().status === 'active';
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failure needs no message: the next start or reconnection repeats the write.
    if (isActive && isOnline) syncLanguage(account).catch(() => undefined);
  }, [account, isActive, isOnline, language]);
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
