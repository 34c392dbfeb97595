import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IDEAS } from '@/domain/ideas/catalog';
import type { Idea } from '@/domain/ideas/idea';
import { useAccount } from '@/shared/account/account';
import { CategoryTag } from '@/shared/components/CategoryTag';
import { Scene } from '@/shared/components/illustrations/Scene';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDuration } from '@/shared/i18n/format';
import { getAppLanguage } from '@/shared/i18n/i18n';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { openIdeaPost } from './ideaNavigation';

export function IdeaScreen(): ReactNode {
  const { ideaId } = useLocalSearchParams<{ ideaId: string }>();
  const idea = IDEAS.find(({ id }) => id === ideaId);
  return idea ? <IdeaDetail idea={idea} /> : <Redirect href="/ideas" />;
}

function IdeaDetail({ idea }: { idea: Idea }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { background } = useCategoryColors(idea.category);
  const { title, tip } = idea[getAppLanguage()];
  const footer = (
    <Button label={t('ideas.didIt')} icon="checkmark" onPress={() => openIdeaPost(account, idea)} />
  );

  return (
    <ScrollPage title={t('ideas.detailTitle')} footer={footer}>
      <View className="items-center rounded-card py-5" style={{ backgroundColor: background }}>
        <Scene name={idea.category} width={240} />
      </View>
      <PhraseText role="heading" variant="title" className="pt-1">
        {title}
      </PhraseText>
      <View className="flex-row flex-wrap gap-1.5">
        <CategoryTag category={idea.category} />
        <Tag icon="time" tone="secondary" label={formatDuration(idea.minutes)} />
        {idea.isAtHome && <Tag icon="home" tone="secondary" label={t('ideas.atHome')} />}
        {idea.isChildFriendly && (
          <Tag icon="happy" tone="secondary" label={t('ideas.withChildren')} />
        )}
      </View>
      <Card className="mt-1 gap-2 p-3.5">
        <View className="flex-row items-center gap-2.5">
          <IconTile icon="bulb" tone="points" />
          <Typography role="heading" variant="strong">
            {t('ideas.tip')}
          </Typography>
        </View>
        <Typography>{tip}</Typography>
      </Card>
      <Button label={t('ideas.more')} variant="text" onPress={() => router.dismissTo('/ideas')} />
    </ScrollPage>
  );
}
