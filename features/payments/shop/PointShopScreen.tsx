import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerifyEmailPrompt } from '@/features/auth/components/VerifyEmailPrompt';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Banner } from '@/shared/components/ui/Banner';
import { Card } from '@/shared/components/ui/Card';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { useServices } from '@/shared/services/appServices';
import { ConnectionBanner } from '../wallet/ConnectionBanner';
import { useWallet } from '../wallet/useWallet';
import { WalletRecordList } from '../wallet/WalletRecordList';
import { PackList } from './PackList';
import { PacksUnavailableCard } from './PacksUnavailableCard';
import { SupportBalanceCard } from './SupportBalanceCard';
import { UnfinishedPurchaseBanner } from './UnfinishedPurchaseBanner';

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
      <PhraseText variant="caption" className="mb-2 px-4 text-center">
        {t('shop.notice')}
      </PhraseText>
    </WalletRecordList>
  );
}
