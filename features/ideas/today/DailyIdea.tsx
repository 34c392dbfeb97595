import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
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
        <Touchable
          aria-label={t('ideas.didIt')}
          onPress={() => openIdeaPost(account, idea)}
          className="mt-1 min-h-11 justify-center self-start"
        >
          <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-primary px-4">
            <Icon name="checkmark" size={17} color="on-primary" />
            <Typography variant="strong" color="on-primary">
              {t('ideas.didIt')}
            </Typography>
          </View>
        </Touchable>
      </View>
      <Scene name={idea.category} width={isNarrow ? 96 : 138} />
    </View>
  );
}
