import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/shared/components/brand/Logo';
import { Wordmark } from '@/shared/components/brand/Wordmark';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DocumentLinks } from '../components/DocumentLinks';
import { OperatorSection } from '../components/OperatorSection';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage title={t('about.title')}>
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
        <LinkRow icon="images" tone="secondary" label={t('about.credits')} href="/credits" />
      </RowGroup>
      <OperatorSection />
    </ScrollPage>
  );
}
