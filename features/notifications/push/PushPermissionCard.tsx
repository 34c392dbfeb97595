import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { pushKeys } from './queryKeys';
import { usePushPermission } from './usePushPermission';

interface PushPermissionCardProps {
  /** Adds a "Not now" button. Called for that, and after the system's dialog. */
  onAnswered?: () => void;
  className?: string;
}

/** Offers to turn push on. Renders nothing once it is granted. */
export function PushPermissionCard({
  onAnswered,
  className = '',
}: PushPermissionCardProps): ReactNode {
  const { t } = useTranslation();
  const { push, openSystemSettings } = useServices();
  const queryClient = useQueryClient();
  const permission = usePushPermission();
  const request = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess(newPermission) {
      queryClient.setQueryData(pushKeys.permission, newPermission);
      onAnswered?.();
    },
    onError: showErrorToast,
  });
  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';

  return (
    <Card className={`gap-3 p-3.5 ${className}`}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={isDenied ? 'notifications-off' : 'notifications'} size={44} />
        <View className="flex-1">
          <PhraseText variant="strong">{t('notifications.pushTitle')}</PhraseText>
          <PhraseText variant="caption">
            {isDenied ? t('notifications.pushDeniedMessage') : t('notifications.pushMessage')}
          </PhraseText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {onAnswered && (
          <Button
            label={t('notifications.pushDismiss')}
            variant="neutral"
            isCompact
            onPress={onAnswered}
            className="grow"
          />
        )}
        <Button
          label={isDenied ? t('notifications.pushOpenSettings') : t('notifications.pushEnable')}
          isCompact
          isBusy={request.isPending}
          onPress={isDenied ? () => void openSystemSettings() : request.mutate}
          className="grow"
        />
      </View>
    </Card>
  );
}
