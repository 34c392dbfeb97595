import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GroupEvent } from '@/domain/events/event';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useShareActions } from '../sharing/useShareActions';

export function EmptyParticipantsView({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const actions = useShareActions(event);
  return (
    <EmptyView
      scene="noticeBoard"
      title={t('checkIn.emptyTitle')}
      message={t('checkIn.emptyMessage')}
    >
      <View className="gap-2">
        {actions.map((action, index) => (
          <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'soft'} />
        ))}
      </View>
    </EmptyView>
  );
}
