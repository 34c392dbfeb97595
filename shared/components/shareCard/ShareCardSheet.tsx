import { useMutation } from '@tanstack/react-query';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '@/shared/account/currentUser';
import { BrandBackdrop } from '@/shared/components/brand/BrandBackdrop';
import { Logo } from '@/shared/components/brand/Logo';
import { Wordmark } from '@/shared/components/brand/Wordmark';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useServices } from '@/shared/services/appServices';
import { CardText } from './CardText';

// 4:5, and narrow enough to preview on a screen that is 320 wide.
const CARD_SIZE = { width: 288, height: 360 };

export interface ShareSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

interface ShareCardSheetProps extends ShareSheetProps, PropsWithChildren {
  title: string;
  /** Blocks sharing while a photo on the card loads. */
  isLoading?: boolean;
}

/** Previews `children` in the branded frame, and shares that view as an image. */
export function ShareCardSheet({
  isLoading,
  children,
  ...sheetProps
}: ShareCardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const { displayName } = useCurrentUser();
  const cardRef = useRef<View>(null);
  const sharing = useMutation({ mutationFn: () => fileSharer.shareViewImage(cardRef) });

  return (
    <Sheet {...sheetProps} onHidden={sharing.reset}>
      <View className="self-center overflow-hidden rounded-card">
        <View ref={cardRef} testID="share-card" collapsable={false} style={CARD_SIZE}>
          <BrandBackdrop />
          <View className="flex-row items-center gap-1.5 px-4 pb-2 pt-3">
            <Logo size={22} color="on-media" />
            <Wordmark size={20} color="on-media" />
            <CardText variant="tiny" className="flex-1 text-right">
              {t('auth.tagline')}
            </CardText>
          </View>
          <View className="flex-1 px-4">{children}</View>
          <CardText variant="small" className="px-4 py-3 text-center">
            {displayName}
          </CardText>
        </View>
      </View>
      <InlineError message={sharing.error && t('shareCards.shareFailed')} />
      <Button
        label={t('shareCards.shareImage')}
        icon="share-outline"
        isBusy={isLoading || sharing.isPending}
        onPress={sharing.mutate}
      />
    </Sheet>
  );
}
