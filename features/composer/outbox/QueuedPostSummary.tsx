import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPlaceName } from '@/domain/places/place';
import { PostThumbnail } from '@/features/posts/components/PostThumbnail';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDuration } from '@/shared/i18n/format';
import { useServices } from '@/shared/services/appServices';
import { isDamaged, listFileNames, type QueuedPost } from './queuedPost';

export function QueuedPostSummary({ post }: { post: QueuedPost }): ReactNode {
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
