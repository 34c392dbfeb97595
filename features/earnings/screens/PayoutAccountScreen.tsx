import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ApiError } from '@/domain/api/errors';
import { Button } from '@/shared/components/ui/Button';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowsSkeleton } from '@/shared/components/ui/RowsSkeleton';
import { Typography } from '@/shared/components/ui/Typography';
import { goBack } from '@/shared/navigation/goBack';
import { useServices } from '@/shared/services/appServices';
import { usePayoutAccountLink } from '../hooks/usePayoutAccountLink';

/** Stripe's hosted pages. Stripe does not support them in web views, so the browser is always offered. */
export function PayoutAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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
      <View
        className="gap-2 border-t border-border bg-surface px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <Typography variant="caption" color="text-muted" className="text-center">
          {t('earnings.browserHint')}
        </Typography>
        <Button
          label={t('earnings.openInBrowser')}
          icon="open-outline"
          variant="soft"
          isCompact
          isBusy={isOpeningBrowser}
          onPress={openInBrowser}
        />
      </View>
    </Page>
  );
}
