import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GroupEvent } from '@/domain/events/event';
import type { Category } from '@/domain/posts/categories';
import { Scene } from '@/shared/components/illustrations/Scene';
import { StoredImage } from '@/shared/components/StoredImage';
import { Banner } from '@/shared/components/ui/Banner';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconButton } from '@/shared/components/ui/IconButton';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';

const BAR_HEIGHT = 56;
const PICTURE_HEIGHT = 204;
const SCENE_WIDTH = 230;
const SOLID_BAR_OFFSET = 24;

export interface BarAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface EventPageProps extends PropsWithChildren {
  event: GroupEvent;
  /** Replaces the cover photo and the scene of the event's category. */
  scene?: Category;
  actions: BarAction[];
  footer?: ReactNode;
}

/** A screen whose picture runs under the status bar. The bar turns solid when the content scrolls. */
export function EventPage({ event, scene, actions, footer, children }: EventPageProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { background } = useCategoryColors(scene ?? event.category);
  const [isScrolled, setIsScrolled] = useState(false);
  const coverUrl = scene ? null : event.coverUrl;
  const buttonClass = coverUrl && !isScrolled ? 'bg-surface' : 'bg-transparent';

  return (
    <View className="flex-1 bg-canvas">
      <View
        className={`absolute inset-x-0 top-0 z-10 ${isScrolled ? 'bg-canvas' : 'bg-transparent'}`}
        style={{ paddingTop: insets.top }}
      >
        <View className="flex-row items-center gap-1.5 px-2" style={{ height: BAR_HEIGHT }}>
          <IconButton
            icon="chevron-back"
            label={t('ui.back')}
            onPress={goBack}
            className={buttonClass}
          />
          <Typography aria-hidden variant="heading" numberOfLines={1} className="flex-1">
            {isScrolled && event.title}
          </Typography>
          {actions.map((action) => (
            <IconButton key={action.icon} {...action} className={buttonClass} />
          ))}
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SOLID_BAR_OFFSET)
        }
      >
        {/* The status bar stays on the tint, because a photo can be of any brightness. */}
        <View style={{ paddingTop: insets.top, backgroundColor: background }}>
          <View className="items-center justify-end pb-1.5" style={{ height: PICTURE_HEIGHT }}>
            <Scene name={scene ?? event.category} width={SCENE_WIDTH} />
            {coverUrl !== null && (
              <StoredImage url={coverUrl} variant="card" isHidden={event.status === 'hidden'} />
            )}
          </View>
        </View>
        <View className="gap-3 px-4 pt-3.5" style={{ paddingBottom: insets.bottom + 24 }}>
          <OfflineBanner />
          {event.hiddenReason && (
            <Banner
              icon="eye-off"
              tone="danger"
              message={t(`events.hidden.${event.hiddenReason}`)}
            />
          )}
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}
