import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import type { Tone } from '@/shared/theme/tokens';

interface ConsequenceRowProps {
  icon: IconName;
  tone: Tone;
  text: string;
  amount?: number;
}

export function ConsequenceRow({ icon, tone, text, amount }: ConsequenceRowProps): ReactNode {
  return (
    <View accessible className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-32 flex-1">
          <PhraseText>{text}</PhraseText>
        </View>
        {amount !== undefined && <Typography variant="heading">{formatNumber(amount)}</Typography>}
      </View>
    </View>
  );
}
