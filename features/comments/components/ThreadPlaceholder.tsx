import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { SceneName } from '@/domain/illustrations/scenes';
import { Scene } from '@/shared/components/illustrations/Scene';
import { Button } from '@/shared/components/ui/Button';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import type { Thread } from '../hooks/useThread';

const SKELETON_ROW_COUNT = 3;

interface ThreadPlaceholderProps {
  thread: Thread;
  canComment: boolean;
}

/** The thread's empty, offline, error and loading states. */
export function ThreadPlaceholder({ thread, canComment }: ThreadPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (thread.pages.items) {
    const message = canComment ? t('comments.empty') : t('comments.closed');
    const isEmpty = thread.rows.length === 0 && thread.omittedCount === 0;
    return isEmpty && <ThreadMessage scene="tea" message={message} />;
  }
  if (!isOnline) return <ThreadMessage scene="offline" message={t('comments.offline')} />;
  if (thread.pages.error) {
    return (
      <ThreadMessage scene="roadworks" message={translateError(thread.pages.error)}>
        <Button
          label={t('ui.retry')}
          variant="soft"
          isCompact
          onPress={thread.pages.retryRequest}
        />
      </ThreadMessage>
    );
  }
  return (
    <Skeleton className="gap-2 px-4">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row gap-2">
          <SkeletonBlock className="h-[34px] w-[34px] rounded-full" />
          <SkeletonBlock className="h-16 flex-1 rounded-button" />
        </View>
      ))}
    </Skeleton>
  );
}

function ThreadMessage({
  scene,
  message,
  children,
}: PropsWithChildren<{ scene: SceneName; message: string }>): ReactNode {
  return (
    <View className="items-center gap-2.5 px-10 py-4">
      <Scene name={scene} width={140} />
      <PhraseText color="text-muted" className="text-center">
        {message}
      </PhraseText>
      {children}
    </View>
  );
}
