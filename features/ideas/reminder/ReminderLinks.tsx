import type { ReactNode } from 'react';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useReminderSettings } from './useReminderSettings';

function useReminderTime(): string | null {
  const { settings } = useReminderSettings();
  return settings?.isEnabled ? settings.time : null;
}

/** For the header of Ideas. */
export function ReminderButton(): ReactNode {
  const { t } = useTranslation();
  const time = useReminderTime();
  return (
    <Touchable
      aria-label={`${t('reminder.title')}, ${time ?? t('reminder.off')}`}
      href="/reminder"
      className="min-h-11 max-w-[50%] justify-center"
    >
      <Tag icon="alarm" tone="secondary" label={time ?? t('reminder.title')} />
    </Touchable>
  );
}

/** For Settings. */
export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="alarm"
      tone="secondary"
      label={t('reminder.title')}
      value={useReminderTime() ?? t('reminder.off')}
      href="/reminder"
    />
  );
}
