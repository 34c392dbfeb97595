import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GIFT_BOX } from '@/domain/illustrations/gifts';
import { VerifyEmailPrompt } from '@/features/auth/components/VerifyEmailPrompt';
import { useCurrentUser } from '@/shared/account/currentUser';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { Banner } from '@/shared/components/ui/Banner';
import { Card } from '@/shared/components/ui/Card';
import { Footnote } from '@/shared/components/ui/Footnote';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { SUPPORT_GRADIENT } from '@/shared/theme/tokens';
import { ConnectionBanner } from '../wallet/ConnectionBanner';
import { useWallet } from '../wallet/useWallet';
import { WalletRecordList } from '../wallet/WalletRecordList';
import { PackList } from './PackList';
import { PacksUnavailableCard } from './PacksUnavailableCard';
import { hasUnconfirmedPurchase } from './purchaseFlow';
import { usePurchaseRecovery } from './usePurchaseRecovery';

export function PointShopScreen(): ReactNode {
  const { t } = useTranslation();
  const { emailVerified } = useCurrentUser();
  return (
    <Page>
      <PageHeader title={t('shop.title')} />
      {emailVerified ? <VerifiedShop /> : <UnverifiedShop />}
    </Page>
  );
}

function UnverifiedShop(): ReactNode {
  return (
    <PageBody>
      <SupportBalanceCard balance={0} />
      <Card className="p-4">
        <VerifyEmailPrompt reason="shop" />
      </Card>
    </PageBody>
  );
}

function VerifiedShop(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const wallet = useWallet();
  const balance = wallet.data?.supportBalance;

  return (
    <WalletRecordList listNames={['purchases', 'tipsSent']}>
      <ConnectionBanner subscriptions={[wallet]} offlineMessage={t('shop.offline')} />
      <SupportBalanceCard balance={balance} />
      {balance !== undefined && balance < 0 && (
        <Banner icon="alert-circle" tone="danger" message={t('shop.negativeBalance')} />
      )}
      <UnfinishedPurchaseBanner />
      <Typography role="heading" variant="heading" className="mt-1">
        {t('shop.choosePack')}
      </Typography>
      {billing ? <PackList billing={billing} /> : <PacksUnavailableCard />}
      <Footnote className="mb-2 px-4">{t('shop.notice')}</Footnote>
    </WalletRecordList>
  );
}

function SupportBalanceCard({ balance }: { balance: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const balanceText = balance === undefined ? '–' : formatNumber(balance);

  return (
    <View
      accessible
      aria-label={`${t('shop.balance')}, ${balanceText}`}
      className="flex-row items-center gap-3 overflow-hidden rounded-card p-5"
    >
      <LinearGradient
        colors={SUPPORT_GRADIENT}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-8 h-[152px] w-[152px] rounded-full bg-white/15" />
      <View className="flex-1">
        <Typography color="on-media">{t('shop.balance')}</Typography>
        <Typography variant="display" color="on-media">
          {balanceText}
        </Typography>
        <PhraseText color="on-media">{t('shop.balancePurpose')}</PhraseText>
      </View>
      <IllustrationImage illustration={GIFT_BOX} width={64} />
    </View>
  );
}

function UnfinishedPurchaseBanner(): ReactNode {
  const { t } = useTranslation();
  const { data: recovery, refetch } = usePurchaseRecovery();
  if (!recovery?.unfinishedPurchases.length) return null;

  return (
    <Banner
      icon="time"
      message={t(hasUnconfirmedPurchase(recovery) ? 'shop.unconfirmed' : 'shop.pending')}
    >
      <IconButton
        icon="refresh"
        color="points"
        label={t('ui.retry')}
        onPress={() => void refetch()}
      />
    </Banner>
  );
}
