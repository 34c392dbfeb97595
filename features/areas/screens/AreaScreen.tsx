import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getAreaName } from '@/domain/areas/areas';
import type { Category } from '@/domain/posts/categories';
import { CategoryFilter } from '@/features/posts/feed/CategoryFilter';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AreaFeed } from '../components/AreaFeed';
import { useAreaParams } from '../hooks/useAreaParams';

/** The feed of an area that the member has opened from the map. */
export function AreaScreen(): ReactNode {
  const { i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const { areaCode, month } = useAreaParams();
  const [category, setCategory] = useState<Category | null>(null);
  if (!areaCode) return <Redirect href="/map" />;

  return (
    <Page>
      <PageHeader title={getAreaName(areaCode, i18n.language)}>
        <CategoryFilter selectedCategory={category} onSelect={setCategory} />
      </PageHeader>
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        <AreaFeed key={category} areaCode={areaCode} month={month} category={category} />
      </View>
    </Page>
  );
}
