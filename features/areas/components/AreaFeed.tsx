import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { findAreaLandmark, getAreaName } from '@/domain/areas/areas';
import { getPrefectureName } from '@/domain/places/prefectures';
import type { Category } from '@/domain/posts/categories';
import { openPrefilledPost } from '@/features/composer/newPost/prefill';
import { TipButton } from '@/features/payments/tips/TipButton';
import { PostFeedList } from '@/features/posts/feed/PostFeedList';
import { usePostFeed } from '@/features/posts/feed/usePostFeed';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useAreaSummary } from '../hooks/useAreaSummary';
import { AreaSummaryCard } from './AreaSummaryCard';

interface AreaFeedProps {
  areaCode: string;
  /** The month of the summary. The feed always starts at the newest post. */
  month: string;
  category: Category | null;
  /** The first row of the summary. */
  controls?: ReactNode;
  /** Between the summary and the posts. */
  children?: ReactNode;
}

/** An area's summary and posts. A town's are followed by the rest of its prefecture's. */
export function AreaFeed(props: AreaFeedProps): ReactNode {
  const { areaCode, month, category, controls, children } = props;
  const feed = usePostFeed({ scope: 'area', areaCode, category });
  const summary = useAreaSummary(areaCode, month);

  const header = (
    <>
      <View className="px-4 py-3">
        <AreaSummaryCard areaCode={areaCode} month={month} summary={summary}>
          {controls}
        </AreaSummaryCard>
      </View>
      {children}
    </>
  );

  return (
    <PostFeedList
      testID="area-list"
      feed={{
        ...feed,
        refreshItems() {
          feed.refreshItems();
          summary.refreshSummary();
        },
        showNewerPosts() {
          feed.showNewerPosts();
          summary.refreshSummary();
        },
      }}
      header={header}
      emptyView={<FirstDeedInvitation areaCode={areaCode} category={category} />}
      fallbackDivider={<PrefectureDivider prefectureCode={getPrefectureCode(areaCode)} />}
      TipButton={TipButton}
    />
  );
}

function PrefectureDivider({ prefectureCode }: { prefectureCode: string }): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-4 pt-2">
      <View className="h-px flex-1 bg-border" />
      <Typography role="heading" variant="label" color="text-muted" className="shrink text-center">
        {t('areas.divider', { area: getPrefectureName(prefectureCode, i18n.language) })}
      </Typography>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

interface FirstDeedInvitationProps {
  areaCode: string;
  category: Category | null;
}

/** The empty state of an area's feed. Its button opens New Post with the area as the place. */
function FirstDeedInvitation({ areaCode, category }: FirstDeedInvitationProps): ReactNode {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const area = getAreaName(areaCode, i18n.language);

  function openNewPost(): void {
    const landmark = findAreaLandmark(areaCode);
    const place = landmark ? { landmark, label: null, isNearby: false } : null;
    openPrefilledPost(account, category ? { place, category } : { place });
  }

  return (
    <EmptyView
      scene={category ?? 'environment'}
      title={t('areas.emptyTitle', { area })}
      message={
        category
          ? t('areas.emptyCategoryMessage', { category: t(`categories.${category}.full`) })
          : t('areas.emptyMessage')
      }
    >
      <Button icon="add" label={t('areas.postHere')} onPress={openNewPost} />
    </EmptyView>
  );
}
