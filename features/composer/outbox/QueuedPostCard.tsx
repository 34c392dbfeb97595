import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ErrorCode } from '@/domain/api/errors';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Tag } from '@/shared/components/ui/Tag';
import { isDamaged, type QueuedPost } from './queuedPost';
import { QueuedPostActions } from './QueuedPostActions';
import { QueuedPostSummary } from './QueuedPostSummary';
import { UploadProgress } from './UploadProgress';
import { useUploadStatus } from './useUploadStatus';

const PHASE_STYLES = {
  waiting: { icon: 'cloud-upload', tone: 'secondary' },
  uploading: { icon: 'arrow-up-circle', tone: 'secondary' },
  rejected: { icon: 'close-circle', tone: 'danger' },
} as const;

const RETRY_MESSAGE_KEYS: Partial<Record<ErrorCode, 'limitReached' | 'storageFull'>> = {
  'rate-limited': 'limitReached',
  'storage-failed': 'storageFull',
};

export function QueuedPostCard({ post }: { post: QueuedPost }): ReactNode {
  const { t } = useTranslation();
  const { phase, error } = useUploadStatus(post);

  return (
    <View
      testID="queued-post-card"
      className="gap-2 rounded-card border border-dashed border-text-muted bg-surface px-3.5 pb-1.5 pt-3.5"
    >
      <QueuedPostSummary post={post} />
      {phase === 'uploading' && <UploadProgress photos={post.content.photos} />}
      {phase === 'rejected' && <InlineError error={error} />}
      {phase === 'waiting' && error && (
        <PhraseText variant="caption">
          {t(`outbox.${RETRY_MESSAGE_KEYS[error.code] ?? 'willRetry'}`)}
        </PhraseText>
      )}
      <View className="min-h-11 flex-row flex-wrap content-center items-center">
        <Tag {...PHASE_STYLES[phase]} label={t(`outbox.phases.${phase}`)} />
        <QueuedPostActions postId={post.id} canRetry={Boolean(error) && !isDamaged(post)} />
      </View>
    </View>
  );
}
