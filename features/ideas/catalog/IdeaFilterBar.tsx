import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IdeaFilter } from '@/domain/ideas/filterIdeas';
import { CategoryFilter } from '@/features/posts/feed/CategoryFilter';
import { Chip } from '@/shared/components/ui/Chip';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface IdeaFilterBarProps {
  filter: IdeaFilter;
  onChange: (filter: IdeaFilter) => void;
}

export function IdeaFilterBar({ filter, onChange }: IdeaFilterBarProps): ReactNode {
  const { t } = useTranslation();

  function renderFlag(
    label: string,
    name: 'isInSeason' | 'isAtHome' | 'isChildFriendly',
  ): ReactNode {
    return (
      <Chip
        role="checkbox"
        label={label}
        isSelected={filter[name]}
        onPress={() => onChange({ ...filter, [name]: !filter[name] })}
      />
    );
  }

  function renderTimeLimit(label: string, maxMinutes: number): ReactNode {
    const isSelected = filter.maxMinutes === maxMinutes;
    return (
      <Chip
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filter, maxMinutes: isSelected ? null : maxMinutes })}
      />
    );
  }

  return (
    <View className="pb-2 pt-2">
      <View className="flex-row items-center justify-between gap-2 px-4">
        <PhraseText role="heading" variant="heading" className="flex-1">
          {t('ideas.listTitle')}
        </PhraseText>
        <CategoryFilter
          selectedCategory={filter.category}
          onSelect={(category) => onChange({ ...filter, category })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {renderFlag(t('ideas.inSeason'), 'isInSeason')}
        {renderTimeLimit(t('ideas.fiveMinutes'), 5)}
        {renderFlag(t('ideas.atHome'), 'isAtHome')}
        {renderFlag(t('ideas.withChildren'), 'isChildFriendly')}
        {renderTimeLimit(t('ideas.quarterHour'), 15)}
      </ScrollView>
    </View>
  );
}
