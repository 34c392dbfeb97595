import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { buildPostLink } from '@/domain/web/links';
import { formatFullDate } from '@/features/history/services/periodLabels';
import { Scene } from '@/shared/components/illustrations/Scene';
import { CardText } from '@/shared/components/shareCard/CardText';
import { ShareCardSheet } from '@/shared/components/shareCard/ShareCardSheet';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { formatDuration, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { CATEGORY_COLORS } from '@/shared/theme/categoryColors';

/** The card of one's own post. It omits the place, because the image leaves the app. */
export function ActivityShareSheet({
  post,
  ...sheetProps
}: VisibilityProps & { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { mediaStore, webOrigin } = useServices();
  const [coverUrl] = post.photoUrls;
  const [settledUrl, setSettledUrl] = useState<string>();

  return (
    <ShareCardSheet
      {...sheetProps}
      title={t('shareCards.activityTitle')}
      link={buildPostLink(webOrigin, post.id)}
      isLoading={coverUrl !== undefined && coverUrl !== settledUrl}
    >
      <View className="flex-1 overflow-hidden rounded-button bg-white">
        <View
          className="flex-1 items-center justify-center"
          style={{ backgroundColor: CATEGORY_COLORS[post.category].background }}
        >
          {/* The scene shows without a photo, and when the photo fails to load. */}
          <Scene name={post.category} width={208} />
          {coverUrl !== undefined && (
            <Image
              source={mediaStore.resolveUri(coverUrl, 'card')}
              onLoadEnd={() => setSettledUrl(coverUrl)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View className="gap-1 px-3 py-2.5">
          <CardText variant="strong" color="text">
            {t(`categories.${post.category}.full`)}
          </CardText>
          <CardText variant="caption" color="text" numberOfLines={3}>
            {post.text}
          </CardText>
          <CardText variant="tiny" color="primary">
            {joinDetails(formatFullDate(post.activityDate), formatDuration(post.minutes))}
          </CardText>
        </View>
      </View>
    </ShareCardSheet>
  );
}
