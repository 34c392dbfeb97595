import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TIMELINE_TABS, type TimelineTab } from '@/features/posts/feed/timelineView';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';

interface TimelineTabBarProps extends PropsWithChildren {
  selectedTab: TimelineTab;
  onSelect: (tab: TimelineTab) => void;
}

/** `children` is the control at the end of the bar. */
export function TimelineTabBar({
  selectedTab,
  onSelect,
  children,
}: TimelineTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
      <View className="flex-row items-center justify-between gap-1 border-b border-border pl-2 pr-4">
        <View role="tablist" className="flex-row self-stretch">
          {TIMELINE_TABS.map((tab) => (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={tab === selectedTab}
              aria-label={t(`timeline.tabs.${tab}`)}
              onPress={() => onSelect(tab)}
              className="min-h-11 min-w-11 justify-center px-2.5"
            >
              <Typography variant="button" color={tab === selectedTab ? 'text' : 'text-muted'}>
                {t(`timeline.tabs.${tab}`)}
              </Typography>
              {tab === selectedTab && (
                <View className="absolute inset-x-2.5 bottom-0 h-[3px] rounded-t-full bg-primary" />
              )}
            </Touchable>
          ))}
        </View>
        <View className="shrink">{children}</View>
      </View>
    </FontScaleLimit>
  );
}
