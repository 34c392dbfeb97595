import { useMutation } from '@tanstack/react-query';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { buildUserLink } from '@/domain/web/links';
import { useCurrentUser } from '@/shared/account/currentUser';
import { BrandBackdrop } from '@/shared/components/brand/BrandBackdrop';
import { Logo } from '@/shared/components/brand/Logo';
import { Wordmark } from '@/shared/components/brand/Wordmark';
import { QrCode } from '@/shared/components/QrCode';
import { Button } from '@/shared/components/ui/Button';
import { Footnote } from '@/shared/components/ui/Footnote';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import type { VisibilityProps } from '../ui/useOverlay';
import { CardText } from './CardText';

// Narrow enough to preview on a screen that is 320 wide.
const CARD_SIZE = { width: 288, height: 400 };
const QR_CODE_SIZE = 64;

interface ShareCardSheetProps extends VisibilityProps, PropsWithChildren {
  title: string;
  /** Blocks sharing while a photo on the card loads. */
  isLoading?: boolean;
  /** The target of the QR code. It defaults to the member's profile. */
  link?: string;
  /** Shown under the card, and not shared. */
  footnote?: string;
  /** Replaces the card in the same sheet: iOS cannot present a modal while it dismisses another. */
  errorView?: ReactNode;
}

/** Previews `children` in the branded frame, and shares that view as an image. */
export function ShareCardSheet({
  isLoading,
  link,
  footnote,
  errorView,
  children,
  ...sheetProps
}: ShareCardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fileSharer, webOrigin } = useServices();
  const { id, displayName } = useCurrentUser();
  const cardRef = useRef<View>(null);
  const sharing = useMutation({ mutationFn: () => fileSharer.shareViewImage(cardRef) });

  if (errorView) return <Sheet {...sheetProps}>{errorView}</Sheet>;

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
          <View className="flex-row items-center gap-3 px-4 py-2">
            <View className="flex-1">
              <CardText variant="strong" numberOfLines={2}>
                {displayName}
              </CardText>
              <CardText variant="tiny">{t('privacy.webLink.scan')}</CardText>
            </View>
            <QrCode
              text={link ?? buildUserLink(webOrigin, id)}
              size={QR_CODE_SIZE}
              label={t('privacy.webLink.qrCode')}
            />
          </View>
        </View>
      </View>
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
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
