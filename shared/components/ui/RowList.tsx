import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PagedItems } from '@/shared/query/pagedItems';
import { Card } from './Card';
import { GroupedRow } from './GroupedRow';
import { LoadingView } from './LoadingView';
import { PagingFooter } from './PagingFooter';
import { RowsSkeleton } from './RowsSkeleton';
import { SectionLabel } from './SectionLabel';
import { useRefreshControl } from './useRefreshControl';
import { VirtualList } from './VirtualList';

interface RowListProps<Item> {
  source: PagedItems<Item>;
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  emptyView: ReactElement | null;
  header?: ReactElement;
  /** Consecutive items with the same title share a card under it. */
  getSectionTitle?: (item: Item) => string;
  /** Gives each item a card of its own. */
  hasSeparateCards?: boolean;
  /** Replaces RowsSkeleton. */
  skeleton?: ReactElement;
  listProps?: Pick<
    FlashListProps<Item>,
    'onScroll' | 'onViewableItemsChanged' | 'viewabilityConfig'
  >;
  testID?: string;
}

/** A virtualised, paged list of rows, with its loading, empty, error and offline states. */
export function RowList<Item>(props: RowListProps<Item>): ReactNode {
  const { source, getKey, renderRow, emptyView, header, getSectionTitle, testID } = props;
  const { items, error } = source;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(source.isRefreshing, source.refreshItems);

  function isSameSection(item: Item, otherItem: Item | undefined): boolean {
    return otherItem !== undefined && getSectionTitle?.(item) === getSectionTitle?.(otherItem);
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    if (props.hasSeparateCards) return <Card className="mx-4 mb-3">{renderRow(item, index)}</Card>;
    const isFirst = !isSameSection(item, items?.[index - 1]);
    return (
      <View>
        {isFirst && getSectionTitle && (
          <View className={`px-4 pb-2 ${index === 0 ? 'pt-1' : 'pt-4'}`}>
            <SectionLabel>{getSectionTitle(item)}</SectionLabel>
          </View>
        )}
        <GroupedRow isFirst={isFirst} isLast={!isSameSection(item, items?.[index + 1])}>
          {renderRow(item, index)}
        </GroupedRow>
      </View>
    );
  }

  function renderPlaceholder(): ReactElement | null {
    if (items) return emptyView;
    const skeleton = props.skeleton ?? <RowsSkeleton />;
    return <LoadingView error={error} onRetry={source.retryRequest} skeleton={skeleton} />;
  }

  return (
    <VirtualList
      {...props.listProps}
      testID={testID}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={source.loadNextPage}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        items && (
          <PagingFooter
            isLoading={source.isLoadingNextPage}
            error={error}
            onRetry={source.retryRequest}
          />
        )
      }
    />
  );
}
