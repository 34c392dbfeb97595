import { useQuery } from '@tanstack/react-query';
import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
  type ReminderSettings,
} from '@/domain/habits/reminderSchedule';
import { useAccount } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';

const SAVED_REMINDER = { name: 'reminder', version: 1, schema: reminderSettingsSchema };
const QUERY_KEY = ['reminderSettings'];

interface ReminderSettingsResult {
  /** `undefined` while the device reads them. */
  settings: ReminderSettings | undefined;
  /** `settings` changes immediately. A failed write reverts it, with a toast. */
  saveSettings: (settings: ReminderSettings) => void;
}

/** The settings stay on this device, so that a user with two phones is reminded once. */
export function useReminderSettings(): ReminderSettingsResult {
  const { storage, queryClient } = useAccount();
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await storage.read(SAVED_REMINDER)) ?? DEFAULT_REMINDER_SETTINGS,
    staleTime: Infinity,
  });

  function saveSettings(settings: ReminderSettings): void {
    queryClient.setQueryData(QUERY_KEY, settings);
    storage.write(SAVED_REMINDER, settings).catch((error: unknown) => {
      showErrorToast(error);
      void refetch();
    });
  }

  return { settings: data, saveSettings };
}
