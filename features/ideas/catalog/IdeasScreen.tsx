import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EMPTY_IDEA_FILTER, filterIdeas } from '@/domain/ideas/filterIdeas';
import type { Idea } from '@/domain/ideas/idea';
import { getJstDate } from '@/domain/time/calendar';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { GroupedRow } from '@/shared/components/ui/GroupedRow';
import { Icon } from '@/shared/components/ui/Icon';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { Touchable } from '@/shared/components/ui/Touchable';
import { VirtualList } from '@/shared/components/ui/VirtualList';
import { formatDuration } from '@/shared/i18n/format';
import { getAppLanguage } from '@/shared/i18n/i18n';
import { joinPhrases } from '@/shared/i18n/joinPhrases';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { ChallengeCard } from '../challenges/ChallengeCard';
import { ReminderButton } from '../reminder/ReminderLinks';
import { RoutineSection } from '../routines/RoutineSection';
import { DeedSummary } from './DeedSummary';
import { IdeaFilterBar } from './IdeaFilterBar';
import { openIdea } from './ideaNavigation';

export function IdeasScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState({ ...EMPTY_IDEA_FILTER, isInSeason: true });
  const ideas = filterIdeas(filter, getJstDate(useNow()));

  const header = (
    <>
      <View className="px-4 pt-1">
        <ChallengeCard />
        <RoutineSection />
      </View>
      <IdeaFilterBar filter={filter} onChange={setFilter} />
    </>
  );
  const emptyView = (
    <EmptyView scene="signpost" title={t('ideas.emptyTitle')} message={t('ideas.emptyMessage')}>
      <Button label={t('ideas.clearFilters')} onPress={() => setFilter(EMPTY_IDEA_FILTER)} />
    </EmptyView>
  );

  return (
    <Page>
      <PageHeader title={t('ideas.title')}>
        <ReminderButton />
      </PageHeader>
      <VirtualList
        data={ideas}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === ideas.length - 1}>
            <IdeaRow idea={item} />
          </GroupedRow>
        )}
        // Otherwise a changed filter scrolls the list after the first visible row.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
      />
    </Page>
  );
}

function IdeaRow({ idea }: { idea: Idea }): ReactNode {
  const { title } = idea[getAppLanguage()];
  const duration = formatDuration(idea.minutes);
  return (
    <Touchable
      testID="idea-row"
      aria-label={`${title}, ${duration}`}
      onPress={() => openIdea(idea.id)}
      className="flex-row items-center pr-3.5"
    >
      <DeedSummary category={idea.category} title={joinPhrases(title)} caption={duration} />
      <Icon name="chevron-forward" size={18} color="text-muted" />
    </Touchable>
  );
}
