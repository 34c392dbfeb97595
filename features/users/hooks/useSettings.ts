import type { Audience } from '@/domain/posts/audience';
import type { Settings } from '@/domain/users/settings';
import { useAccount } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildSettingsQuery, saveSettings } from '../services/settingsRepository';

interface SettingsResult extends LiveResult<Settings> {
  /** `data` changes immediately. A rejected write reverts it, with a toast. */
  changeSettings: (changes: Partial<Settings>) => void;
}

/** Returns the account's private settings. */
export function useSettings(): SettingsResult {
  const account = useAccount();
  return {
    ...useLiveQuery(buildSettingsQuery(account)),
    changeSettings: (changes) => void saveSettings(account, changes).catch(showErrorToast),
  };
}

/** Returns the audience of a new post: `private` while the member's choice is unknown. */
export function useDefaultAudience(): Audience {
  return useSettings().data?.defaultAudience ?? 'private';
}
