import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCheckInLink } from '@/domain/events/checkInCode';
import { useAccount } from '@/shared/account/account';
import { QrCode } from '@/shared/components/QrCode';
import { Card } from '@/shared/components/ui/Card';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { Typography } from '@/shared/components/ui/Typography';
import { useIsOnline } from '@/shared/network/connectivity';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildCheckInCodeQuery } from './checkInRepository';

export function CheckInCodeCard({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, retry } = useLiveQuery(buildCheckInCodeQuery(useAccount(), eventId));
  if (!data && !isOnline) return null;
  if (!data && error) return <LoadErrorBanner error={error} onRetry={retry} />;
  if (!data)
    return (
      <Skeleton>
        <SkeletonBlock className="h-64 rounded-card" />
      </Skeleton>
    );

  const { code } = data;
  return (
    <Card className="items-center gap-1 px-4 pb-4 pt-3">
      <QrCode text={buildCheckInLink(eventId, code)} size={184} label={t('checkIn.qrCode')} />
      <Typography variant="title" aria-label={[...code].join(' ')} className="tracking-[4px]">
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Typography>
      <PhraseText variant="caption" className="text-center">
        {t('checkIn.codeHint')}
      </PhraseText>
    </Card>
  );
}
