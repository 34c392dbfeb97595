import type { PushPermission } from '@/shared/services/push/pushService';
import type { Reminder, ReminderService } from '@/shared/services/reminders/reminderService';

interface MemoryReminderService extends ReminderService {
  listReminders(): Reminder[];
  emitTap(reminder: Reminder): void;
}

/** Keeps reminders without showing them, and resolves a permission request to `requestResult`. */
export function createMemoryReminderService(requestResult: PushPermission): MemoryReminderService {
  const handlers = new Set<(ideaId: string) => void>();
  let permission: PushPermission = 'undetermined';
  let pendingReminders: Reminder[] = [];

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      permission = requestResult;
      return Promise.resolve(permission);
    },
    replaceReminders(reminders) {
      pendingReminders = reminders;
      return Promise.resolve();
    },
    subscribeToTaps(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    listReminders: () => pendingReminders,
    emitTap: ({ ideaId }) => handlers.forEach((handler) => handler(ideaId)),
  };
}
