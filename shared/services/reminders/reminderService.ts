import type { PushService } from '../push/pushService';

export interface Reminder {
  /** By the device's clock. */
  triggerAt: Date;
  title: string;
  body: string;
  ideaId: string;
}

/** Local notifications. They share the system's permission with push, and need no server. */
export interface ReminderService extends Pick<PushService, 'getPermission' | 'requestPermission'> {
  /** Cancels the pending reminders and schedules these. Calls take effect in their order. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /**
   * Calls `handler` for each reminder that the user taps, including the one that launched the app.
   * Returns a function that unsubscribes.
   */
  subscribeToTaps(handler: (ideaId: string) => void): () => void;
}
