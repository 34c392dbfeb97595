import { useId, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { Button } from '@/shared/components/ui/Button';
import { LightStatusBar } from '@/shared/components/ui/LightStatusBar';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { FallingPetals } from './FallingPetals';

const CENTER_COLOR = '#5A2A6E';
const EDGE_COLOR = '#24101E';

interface CelebrationPageProps extends PropsWithChildren {
  /** The button above "Continue". */
  action: ComponentProps<typeof Button>;
}

/** A full screen of falling petals, with `children` at its centre. */
export function CelebrationPage({ action, children }: CelebrationPageProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <LightStatusBar />
      <CelebrationBackdrop />
      <FallingPetals />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-3 p-6">
        <View className="grow items-center justify-center gap-2 pb-3">{children}</View>
        <Button {...action} />
        <Button label={t('celebrations.continue')} variant="onMedia" onPress={goBack} />
      </ScrollView>
    </View>
  );
}

/** Fills its parent with a dark radial gradient, in both schemes. */
function CelebrationBackdrop(): ReactNode {
  const gradientId = useId();
  return (
    <View className="absolute inset-0" style={{ backgroundColor: EDGE_COLOR }}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="34%" r="62%">
            <Stop offset="0" stopColor={CENTER_COLOR} />
            <Stop offset="1" stopColor={EDGE_COLOR} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
