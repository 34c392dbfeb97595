import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowLabel } from './RowLabel';
import { SkeletonBlock } from './Skeleton';
import { useTouchGuard } from './useGuardedPress';

interface SwitchRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  description?: string;
  /** `undefined` while the value is unknown. */
  isOn: boolean | undefined;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow(props: SwitchRowProps): ReactNode {
  const { icon, tone, label, description, isOn, onChange } = props;
  const { colors } = useTheme();
  const { onTouchStart, isAccidental } = useTouchGuard();
  const offColor = `${colors['text-muted']}66`;
  return (
    <View className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2">
      <IconTile icon={icon} tone={tone} />
      <RowLabel label={label} description={description} className="flex-1" />
      <View>
        {isOn === undefined ? (
          <SkeletonBlock className="h-7 w-12 rounded-full" />
        ) : (
          <Switch
            aria-label={label}
            value={isOn}
            onTouchStart={onTouchStart}
            onValueChange={(value) => {
              if (!isAccidental()) onChange(value);
            }}
            thumbColor={colors['on-media']}
            trackColor={{ false: offColor, true: colors.primary }}
          />
        )}
      </View>
    </View>
  );
}
