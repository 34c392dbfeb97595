import type { ComponentType, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { isPrefectureCode } from '@/domain/areas/areaCode';
import type { Category } from '@/domain/posts/categories';
import { getJstMonth } from '@/domain/time/calendar';
import { AreaPicker } from '@/features/places/components/AreaPicker';
import { PostCardSkeleton } from '@/features/posts/components/PostCardSkeleton';
import { useSettings } from '@/features/users/hooks/useSettings';
import { useViewedArea } from '@/features/users/hooks/useViewedArea';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useNow } from '@/shared/time/useNow';
import { AreaFeed } from './AreaFeed';
import { LocalControls } from './LocalControls';
import { TownActions } from './TownActions';

interface LocalTabProps {
  category: Category | null;
  /** Shows the area's next events above its posts. */
  AreaEvents: ComponentType<{ areaCode: string }>;
}

export function LocalTab({ category, AreaEvents }: LocalTabProps): ReactNode {
  const { areaCode, townCode, isLoading, viewArea } = useViewedArea();
  const { changeSettings } = useSettings();
  const isOnline = useIsOnline();
  const month = getJstMonth(useNow());
  const picker = useOverlay();
  const openPicker = (): void => picker.open();

  /** The first town that the member picks becomes theirs. */
  function selectArea(selectedCode: string): void {
    viewArea(selectedCode);
    if (townCode === null && !isPrefectureCode(selectedCode))
      changeSettings({ townCode: selectedCode });
  }

  if (isLoading && isOnline) {
    return (
      <Skeleton className="gap-3 px-4 pt-3">
        <SkeletonBlock className="h-36 rounded-card" />
        <PostCardSkeleton />
      </Skeleton>
    );
  }
  return (
    <>
      {areaCode === null ? (
        <TownPrompt onOpenPicker={openPicker} />
      ) : (
        <AreaFeed
          key={`${areaCode} ${category}`}
          areaCode={areaCode}
          month={month}
          category={category}
          controls={<LocalControls areaCode={areaCode} onOpenPicker={openPicker} />}
        >
          <TownActions areaCode={areaCode} onOpenPicker={openPicker} />
          <AreaEvents areaCode={areaCode} />
        </AreaFeed>
      )}
      <AreaPicker {...picker.props} townCode={townCode} onSelect={selectArea} />
    </>
  );
}

function TownPrompt({ onOpenPicker }: { onOpenPicker: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView>
      <EmptyView scene="signpost" title={t('areas.promptTitle')} message={t('areas.promptMessage')}>
        <Button icon="home" label={t('areas.chooseTown')} onPress={onOpenPicker} />
        <Button variant="text" label={t('areas.seeMap')} href="/map" />
      </EmptyView>
    </ScrollView>
  );
}
