import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { Text } from 'react-native';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function ConsentNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Typography variant="caption" className="py-1 text-center">
      <Trans
        t={t}
        i18nKey="about.consent"
        components={{
          terms: <InlineLink path="/legal/terms" />,
          privacy: <InlineLink path="/legal/privacy" />,
        }}
      />
    </Typography>
  );
}

function InlineLink({ path, children }: PropsWithChildren<{ path: string }>): ReactNode {
  return (
    <Text role="link" className="underline" onPress={() => router.navigate(path)}>
      {children}
    </Text>
  );
}
