import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REMINDER_DAY_COUNT, type ReminderSettings } from '@/domain/habits/reminderSchedule';
import { Scene } from '@/shared/components/illustrations/Scene';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useReminderPermission } from './useReminderPermission';
import { useReminderSettings } from './useReminderSettings';
import { WeekdayPicker } from './WeekdayPicker';

export function ReminderScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { settings, saveSettings } = useReminderSettings();

  return (
    <ScrollPage title={t('reminder.title')}>
      <View className="flex-row items-center gap-2 rounded-card bg-secondary-soft p-4 pr-2">
        <View className="flex-1 gap-1">
          <PhraseText variant="heading">{t('reminder.introTitle')}</PhraseText>
          <PhraseText variant="caption">{t('reminder.introMessage')}</PhraseText>
        </View>
        <Scene name="calendar" width={isNarrow ? 96 : 130} />
      </View>
      {settings && <ReminderFields settings={settings} onChange={saveSettings} />}
      <PhraseText variant="caption">
        {t('reminder.footnote', { count: REMINDER_DAY_COUNT })}
      </PhraseText>
    </ScrollPage>
  );
}

interface ReminderFieldsProps {
  settings: ReminderSettings;
  onChange: (settings: ReminderSettings) => void;
}

function ReminderFields({ settings, onChange }: ReminderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { TimePicker, openSystemSettings } = useServices();
  const { permission, isRequesting, requestPermission } = useReminderPermission();
  const picker = useOverlay();
  const { isEnabled, time, weekdays } = settings;
  const isDenied = permission === 'denied';
  const isPermissionMissing = isDenied || (permission === 'undetermined' && !isRequesting);

  /** The reminder turns on only when the user has picked a time. */
  function toggleReminder(isOn: boolean): void {
    if (isOn) picker.open();
    else onChange({ ...settings, isEnabled: false });
  }

  function selectTime(selectedTime: string): void {
    onChange({ ...settings, isEnabled: true, time: selectedTime });
    if (permission === 'undetermined') requestPermission();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="alarm"
          tone="primary"
          label={t('reminder.toggle')}
          isOn={isEnabled || picker.props.isVisible}
          onChange={toggleReminder}
        />
        {isEnabled && (
          <LinkRow icon="time" label={t('reminder.time')} value={time} onPress={picker.open} />
        )}
      </RowGroup>
      {isEnabled && isPermissionMissing && (
        <>
          <Banner icon="notifications-off" message={t('reminder.permissionMissing')} />
          <Button
            label={t(isDenied ? 'reminder.openSettings' : 'reminder.allow')}
            variant="soft"
            onPress={
              isDenied ? () => void openSystemSettings().catch(showErrorToast) : requestPermission
            }
          />
        </>
      )}
      {isEnabled && (
        <>
          <SectionLabel>{t('reminder.weekdays')}</SectionLabel>
          <WeekdayPicker
            weekdays={weekdays}
            onChange={(selection) => onChange({ ...settings, weekdays: selection })}
          />
        </>
      )}
      <TimePicker {...picker.props} title={t('reminder.time')} time={time} onSelect={selectTime} />
    </>
  );
}
