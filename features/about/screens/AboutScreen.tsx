import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/shared/components/brand/Logo';
import { Wordmark } from '@/shared/components/brand/Wordmark';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import { DocumentLinks } from '../components/DocumentLinks';
import { OperatorSection } from '../components/OperatorSection';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader title={t('about.title')} />
      <PageBody>
        <View className="items-center gap-2 px-4 py-3">
          <View className="flex-row items-center gap-3">
            <Logo size={48} />
            <Wordmark size={42} />
          </View>
          <Typography color="text-muted" className="text-center">
            {t('about.nameOrigin')}
          </Typography>
          <Tag
            label={t('about.version', { version: Constants.expoConfig?.version })}
            tone="primary"
          />
        </View>
        <DocumentLinks />
        <RowGroup>
          <LinkRow
            icon="images"
            tone="secondary"
            label={t('about.credits')}
            onPress={() => router.navigate('/credits')}
          />
        </RowGroup>
        <OperatorSection />
      </PageBody>
    </Page>
  );
}
