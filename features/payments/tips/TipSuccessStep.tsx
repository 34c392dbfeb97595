import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { getGiftSymbol } from '@/domain/illustrations/gifts';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Button } from '@/shared/components/ui/Button';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MOTION_DURATION_MS } from '@/shared/theme/tokens';
import type { TipRecipient } from './TipHeading';

const DECORATION_DELAY_MS = 60;

const DECORATIONS = [
  { left: 6, top: 14 },
  { left: 194, top: 92 },
  { left: 8, top: 92 },
  { left: 192, top: 8 },
];

interface TipSuccessStepProps {
  recipient: TipRecipient;
  amount: number;
  onClose: () => void;
}

export function TipSuccessStep({ recipient, amount, onClose }: TipSuccessStepProps): ReactNode {
  const { t } = useTranslation();
  const message = t('tips.sent', { count: amount, name: recipient.displayName });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <>
      <View className="items-center gap-1.5 py-2">
        <View className="mb-2 w-60 items-center">
          <View className="rounded-full bg-primary-soft p-4">
            <View className="rounded-full bg-surface p-1">
              <Avatar user={recipient} size={96} />
            </View>
          </View>
          {DECORATIONS.map(({ left, top }, index) => (
            <Animated.View
              key={index}
              entering={ZoomIn.duration(MOTION_DURATION_MS).delay(index * DECORATION_DELAY_MS)}
              style={{ position: 'absolute', left, top }}
            >
              <IllustrationImage illustration={getGiftSymbol(index)} width={40} />
            </Animated.View>
          ))}
        </View>
        <Typography role="heading" variant="title" className="text-center">
          {t('tips.thanksTitle')}
        </Typography>
        <PhraseText color="text-muted" className="text-center">
          {message}
        </PhraseText>
      </View>
      <Button label={t('ui.done')} onPress={onClose} />
    </>
  );
}
