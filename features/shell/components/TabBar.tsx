import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { FLOATING_SHADOW } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

const TAB_ICONS = {
  index: 'home',
  ranking: 'podium',
  history: 'calendar',
  profile: 'person-circle',
} as const;

export function TabBar(props: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row items-center border-t border-border bg-surface px-0.5 pt-1.5"
      style={{ paddingBottom: Math.max(props.insets.bottom, 8) }}
    >
      {/* Equal halves centre the button, whatever the lengths of the labels. */}
      <View className="flex-1 flex-row">
        <TabButton {...props} name="index" />
        <TabButton {...props} name="ranking" />
      </View>
      <NewPostButton />
      <View className="flex-1 flex-row">
        <TabButton {...props} name="history" />
        <TabButton {...props} name="profile" />
      </View>
    </View>
  );
}

function TabButton({
  name,
  state,
  navigation,
}: BottomTabBarProps & { name: keyof typeof TAB_ICONS }): ReactNode {
  const { t } = useTranslation();
  const route = state.routes.find((candidate) => candidate.name === name);
  const isSelected = state.routes[state.index] === route;
  const color = isSelected ? 'primary' : 'text-muted';
  const label = t(`shell.tabs.${name}`);

  function selectTab(): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      onPress={selectTab}
      className="min-h-12 shrink grow items-center justify-center gap-0.5"
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={25}
        color={color}
      />
      <Typography
        variant="tiny"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        className="min-w-11 text-center tracking-[-0.4px]"
      >
        {label}
      </Typography>
    </Touchable>
  );
}

function NewPostButton(): ReactNode {
  const { t } = useTranslation();
  const widthClasses = useIsNarrow() ? 'mx-1 w-11' : 'mx-2.5 w-14';
  return (
    <Touchable
      aria-label={t('composer.title')}
      href="/new-post"
      className={`h-11 items-center justify-center rounded-button bg-primary ${widthClasses}`}
      style={FLOATING_SHADOW}
    >
      <Icon name="add" size={26} color="on-primary" />
    </Touchable>
  );
}
