import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ApiError } from '@/domain/api/errors';
import { BottomBar } from '@/shared/components/ui/BottomBar';
import { Button } from '@/shared/components/ui/Button';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Footnote } from '@/shared/components/ui/Footnote';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowsSkeleton } from '@/shared/components/ui/RowsSkeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { useServices } from '@/shared/services/appServices';
import { usePayoutAccountLink } from './usePayoutAccountLink';

/** Stripe's hosted pages. Stripe does not support them in web views, so the browser is always offered. */
export function PayoutAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { WebPage } = useServices().browser;
  const { link, error, renewLink, isOpeningBrowser, openInBrowser } = usePayoutAccountLink();
  const [pageError, setPageError] = useState<ApiError | null>(null);

  function reloadPage(): void {
    setPageError(null);
    renewLink();
  }

  function reportPageError(): void {
    setPageError(new ApiError('provider-unavailable', "Stripe's page did not load"));
  }

  function renderContent(): ReactNode {
    if (error || pageError) {
      return (
        <ScrollView>
          <ErrorView error={error ?? pageError} onRetry={reloadPage} />
        </ScrollView>
      );
    }
    return link ? (
      <WebPage {...link} onReturn={goBack} onError={reportPageError} />
    ) : (
      <RowsSkeleton />
    );
  }

  return (
    <Page>
      <PageHeader title={t('earnings.account')} exit="close" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {renderContent()}
      </KeyboardAvoidingView>
      <BottomBar>
        <Footnote>{t('earnings.browserHint')}</Footnote>
        <Button
          label={t('earnings.openInBrowser')}
          icon="open-outline"
          variant="soft"
          isCompact
          isBusy={isOpeningBrowser}
          onPress={openInBrowser}
        />
      </BottomBar>
    </Page>
  );
}
