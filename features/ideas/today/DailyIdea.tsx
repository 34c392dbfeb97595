import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Idea } from '@/domain/ideas/idea';
import { useAccount } from '@/shared/account/account';
import { Scene } from '@/shared/components/illustrations/Scene';
import { Icon } from '@/shared/components/ui/Icon';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDuration, joinDetails } from '@/shared/i18n/format';
import { getAppLanguage } from '@/shared/i18n/i18n';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { DeedButton } from '../catalog/DeedButton';
import { openIdea, openIdeaPost } from '../catalog/ideaNavigation';

export function DailyIdea({ idea }: { idea: Idea }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isNarrow = useIsNarrow();
  const caption = joinDetails(t('ideas.today'), formatDuration(idea.minutes));
  const { title } = idea[getAppLanguage()];

  return (
    <View className="flex-row items-center gap-1 pl-3.5 pr-2 pt-3">
      <View className="flex-1">
        <Touchable
          aria-label={`${caption}, ${title}`}
          onPress={() => openIdea(idea.id)}
          className="min-h-11 gap-1"
        >
          <View className="flex-row items-center gap-0.5">
            <Typography variant="label" color="primary" className="shrink">
              {caption}
            </Typography>
            <Icon name="chevron-forward" size={13} color="primary" />
          </View>
          <PhraseText variant="heading">{title}</PhraseText>
        </Touchable>
        <View className="mt-1 items-start">
          <DeedButton
            label={t('ideas.didIt')}
            icon="checkmark"
            onPress={() => openIdeaPost(account, idea)}
          />
        </View>
      </View>
      <Scene name={idea.category} width={isNarrow ? 96 : 138} />
    </View>
  );
}
