import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CenteredPage } from '@/shared/components/ui/CenteredPage';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Tag } from '@/shared/components/ui/Tag';
import { i18n } from '@/shared/i18n/i18n';
import { UiProviders } from '../components/UiProviders';

/** The whole app of a build that lacks configuration. It runs without the router. */
export function ConfigurationErrorScreen({
  missingVariables,
}: {
  missingVariables: string[];
}): ReactNode {
  return (
    <SafeAreaProvider>
      <UiProviders>
        <CenteredPage>
          <EmptyView
            scene="roadworks"
            title={i18n.t('shell.configurationTitle')}
            message={i18n.t('shell.configurationMessage')}
          >
            {missingVariables.map((name) => (
              <Tag key={name} label={name} tone="danger" />
            ))}
          </EmptyView>
        </CenteredPage>
      </UiProviders>
    </SafeAreaProvider>
  );
}
