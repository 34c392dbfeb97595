import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { SceneName } from '@/domain/illustrations/scenes';
import { Scene } from '@/shared/components/illustrations/Scene';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useTheme } from '@/shared/theme/useTheme';
import { PhraseText } from './PhraseText';

interface EmptyViewProps extends PropsWithChildren {
  /** Adjacent screens use different scenes. */
  scene: SceneName;
  title: string;
  message: string;
}

/** An illustrated message in place of content. `children` is the next action. */
export function EmptyView({ scene, title, message, children }: EmptyViewProps): ReactNode {
  const panelClass = useTheme().scheme === 'light' ? 'bg-primary-soft' : 'bg-surface-muted';
  // A smaller scene keeps the action in view.
  const isNarrow = useIsNarrow();
  return (
    <View className={`items-center gap-2 px-5 ${isNarrow ? 'py-5' : 'py-10'}`}>
      <View className={`mb-3 rounded-[36px] px-1 pb-2 pt-1 ${panelClass}`}>
        <Scene name={scene} width={isNarrow ? 160 : 240} />
      </View>
      <View className="w-full max-w-[280px]">
        <PhraseText role="heading" variant="subtitle" className="text-center">
          {title}
        </PhraseText>
      </View>
      <PhraseText color="text-muted" className="mb-3 text-center">
        {message}
      </PhraseText>
      {children}
    </View>
  );
}
