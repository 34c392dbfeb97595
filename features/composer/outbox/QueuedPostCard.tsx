import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ApiError, type ErrorCode } from '@/domain/api/errors';
import { formatPlaceName } from '@/domain/places/place';
import { PostThumbnail } from '@/features/posts/components/PostThumbnail';
import { useAccount } from '@/shared/account/account';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDuration } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useServices } from '@/shared/services/appServices';
import { getOutbox } from './outboxStore';
import { isDamaged, listFileNames, type QueuedPost } from './queuedPost';
import { QueuedPostActions } from './QueuedPostActions';
import { UploadProgress } from './UploadProgress';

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
      className="gap-2 rounded-card border border-dashed border-petal bg-surface px-3.5 pb-1.5 pt-3.5"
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

function QueuedPostSummary({ post }: { post: QueuedPost }): ReactNode {
  const { t, i18n } = useTranslation();
  const { fileStore } = useServices();
  const { category, text, photos, minutes, place, audience } = post.content;
  const photoUrls = listFileNames(photos).map((fileName) => fileStore.resolveUri(fileName));

  return (
    <View className="flex-row items-center gap-3">
      <PostThumbnail post={{ category, photoUrls }} size={56} />
      <View className="flex-1">
        <Typography variant="strong" numberOfLines={2}>
          {text || t('outbox.textUnreadable')}
        </Typography>
        {!isDamaged(post) && (
          <DetailLine
            details={[
              audience === 'private' && t('privacy.audience.private.label'),
              t(`categories.${category}.short`),
              formatDuration(minutes),
              place && formatPlaceName(place, i18n.language),
            ]}
          />
        )}
      </View>
    </View>
  );
}

interface UploadStatus {
  phase: 'waiting' | 'uploading' | 'rejected';
  /** Why the last request failed, while the user can retry it. */
  error?: ApiError;
}

function useUploadStatus({ id, permanentError }: QueuedPost): UploadStatus {
  const { sendingId, backoffs } = useStore(getOutbox(useAccount()));
  const isOnline = useIsOnline();

  if (permanentError) {
    const error = new ApiError(
      permanentError.code,
      `postId (${id}) was rejected`,
      permanentError.values,
    );
    return { phase: 'rejected', error };
  }
  if (!isOnline) return { phase: 'waiting' };

  // A missing upload is sent again without the user's help.
  const error = backoffs[id]?.error;
  const isUploading = sendingId === id || error?.code === 'photo-missing';
  return isUploading ? { phase: 'uploading' } : { phase: 'waiting', error };
}
