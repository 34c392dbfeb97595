import type { ReactNode } from 'react';
import { View } from 'react-native';
import { audienceSchema } from '@/domain/posts/audience';
import { BlockedUsersRow } from '@/features/safety/components/BlockedUsersRow';
import { useSettings } from '@/features/users/hooks/useSettings';
import { Scene } from '@/shared/components/illustrations/Scene';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { UnknownOutcomeNotice } from '@/shared/components/ui/UnknownOutcomeNotice';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { PrivacyOptionRow } from './PrivacyOptionRow';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: settings, error, retry, changeSettings } = useSettings();

  return (
    <ScrollPage title={t('privacy.title')}>
      <PrivacyIntroduction />
      <LoadErrorBanner error={error} onRetry={retry} offlineMessage={t('privacy.offline')} />

      <SectionLabel>{t('privacy.defaultAudience')}</SectionLabel>
      {settings ? (
        <SegmentedControl
          options={audienceSchema.options.map((value) => ({
            value,
            label: t(`privacy.audience.${value}.label`),
          }))}
          selectedValue={settings.defaultAudience}
          onSelect={(defaultAudience) => changeSettings({ defaultAudience })}
        />
      ) : (
        <SkeletonBlock className="h-11 rounded-input" />
      )}

      <SectionLabel>{t('privacy.optionsTitle')}</SectionLabel>
      <UnknownOutcomeNotice />
      <RowGroup>
        <PrivacyOptionRow option="isRanked" icon="podium" tone="points" />
        <PrivacyOptionRow option="acceptsComments" icon="chatbubble" tone="success" />
        <PrivacyOptionRow option="acceptsTips" icon="gift" tone="secondary" />
        <PrivacyOptionRow
          option="allowsWebSharing"
          icon="link"
          tone="primary"
          description={t('privacy.withoutPlace')}
        />
      </RowGroup>

      <RowGroup title={t('privacy.dataTitle')}>
        <LinkRow
          icon="eye"
          tone="secondary"
          label={t('privacy.previewProfile')}
          href="/profile-preview"
        />
        <LinkRow
          icon="download"
          tone="secondary"
          label={t('privacy.download.title')}
          href="/download-data"
        />
        <BlockedUsersRow />
      </RowGroup>
    </ScrollPage>
  );
}

function PrivacyIntroduction(): ReactNode {
  const { t } = useTranslation();
  const { background } = useCategoryColors('elderly');
  return (
    <View
      className="flex-row items-center gap-2 rounded-card py-3 pl-4 pr-2"
      style={{ backgroundColor: background }}
    >
      <View className="flex-1 gap-0.5">
        <PhraseText variant="heading">{t('privacy.introductionTitle')}</PhraseText>
        <PhraseText variant="caption">{t('privacy.introduction')}</PhraseText>
      </View>
      <Scene name="elderly" width={useIsNarrow() ? 84 : 132} />
    </View>
  );
}
