import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { buildReminderSchedule } from '@/domain/habits/reminderSchedule';
import { getDailyIdea } from '@/domain/ideas/dailyIdea';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { reportError } from '@/shared/errors/reportError';
import { formatDuration, joinDetails } from '@/shared/i18n/format';
import { getAppLanguage } from '@/shared/i18n/i18n';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import type { Reminder } from '@/shared/services/reminders/reminderService';
import { clockStore } from '@/shared/time/clock';
import { openIdea } from '../catalog/ideaNavigation';
import { useOwnActivity } from '../today/useOwnActivity';
import { useReminderPermission } from './useReminderPermission';
import { useReminderSettings } from './useReminderSettings';

/** Schedules the coming reminders on each opening and each change, and opens a tapped one's idea. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { uid } = useAccount();
  const { settings } = useReminderSettings();
  const { permission } = useReminderPermission();
  const { activeDates } = useOwnActivity();
  const { offsetMs } = useStore(clockStore);
  const isSuspended = useCurrentUser().status === 'suspended';

  useEffect(() => {
    function buildReminder({ triggerAt, date }: { triggerAt: Date; date: string }): Reminder {
      const idea = getDailyIdea(uid, date);
      const title = joinDetails(t('ideas.today'), formatDuration(idea.minutes));
      return { triggerAt, title, body: idea[getAppLanguage()].title, ideaId: idea.id };
    }

    function scheduleReminders(): void {
      if (!settings || !permission) return;
      const schedule =
        permission === 'granted' && !isSuspended
          ? buildReminderSchedule(settings, activeDates, { now: new Date(), offsetMs })
          : [];
      reminders
        .replaceReminders(schedule.map(buildReminder))
        .catch((error: unknown) => reportError(error, 'replaceReminders'));
    }

    scheduleReminders();
    return focusManager.subscribe((isFocused) => isFocused && scheduleReminders());
  }, [reminders, uid, settings, permission, isSuspended, activeDates, offsetMs, t]);

  useEffect(() => reminders.subscribeToTaps(openIdea), [reminders]);
}
