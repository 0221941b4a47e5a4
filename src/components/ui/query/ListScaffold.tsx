import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../../theme';
import type { ButtonAction } from '../controls/Button';
import { ChipRow } from '../controls/FilterChip';
import { FloatingActionButton, FLOATING_BUTTON_HEIGHT } from '../controls/FloatingActionButton';
import { EmptyState, type EmptyStateProps } from '../display/EmptyState';
import { Screen } from '../layout/Screen';
import { ScreenHeader, type HeaderSearch } from '../layout/ScreenHeader';
import { ScreenScroll } from '../layout/ScreenScroll';
import { useRefreshControl } from '../layout/useRefreshControl';
import { QueryBoundary } from './QueryBoundary';
import { getListItems, loadNextPage, type ListQueryState } from './queryState';

interface ListScaffoldProps<Item> {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Replaces the standard header, for a dashboard. */
  header?: ReactNode;
  search?: HeaderSearch;
  /** Chips, laid out in a scrolling row. */
  filters?: ReactNode;
  /** True while a filter hides items. Search text counts without it. */
  isFiltered?: boolean;
  onClearFilters?: () => void;
  query: ListQueryState<Item>;
  /** Replaces the query's items, for a list that is filtered or sorted on the phone. */
  items?: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  getItemKey: (item: Item) => string;
  /** Scrolls with the list, above the first item. */
  listHeader?: ReactNode;
  empty: EmptyStateProps;
  /** The floating button, and the empty state's action. Omit it for a role that cannot add. */
  addAction?: ButtonAction;
  /** Sheets that belong to the screen. */
  children?: ReactNode;
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function ListScaffold<Item>({
  title,
  subtitle,
  headerActions,
  header,
  search,
  filters,
  isFiltered,
  onClearFilters,
  query,
  items = getListItems(query.data),
  renderItem,
  getItemKey,
  listHeader,
  empty,
  addAction,
  children,
}: ListScaffoldProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const hasFilters = isFiltered || Boolean(search?.value.trim());
  const filterRow = filters ? <ChipRow>{filters}</ChipRow> : null;
  const hasItems = items.length > 0;
  const bottomPadding =
    insets.bottom + spacing.xl + (addAction ? FLOATING_BUTTON_HEIGHT + spacing.md : 0);

  const clearFilters = (): void => {
    search?.onChange('');
    onClearFilters?.();
  };

  const renderEmptyList = (): ReactElement => (
    <ScreenScroll onRefresh={query.refetch}>
      {listHeader}
      {hasFilters ? (
        <EmptyState
          icon="search"
          title="No matches"
          hint={isFiltered ? 'Nothing fits these filters.' : 'Try another search.'}
          action={{ label: isFiltered ? 'Clear filters' : 'Clear search', onPress: clearFilters }}
        />
      ) : (
        <EmptyState action={addAction && { icon: 'add', ...addAction }} {...empty} />
      )}
    </ScreenScroll>
  );

  const renderList = (): ReactElement => (
    <FlashList
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            accessibilityLabel="Loading more"
            color={colors.primary}
            style={styles.spinner}
          />
        ) : null
      }
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      // Anchoring would keep an item that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomPadding }}
    />
  );

  return (
    <Screen>
      {header ? (
        <>
          {header}
          {filterRow && <View style={styles.dashboardFilters}>{filterRow}</View>}
        </>
      ) : (
        <ScreenHeader title={title} subtitle={subtitle} actions={headerActions} search={search}>
          {filterRow}
        </ScreenHeader>
      )}
      <QueryBoundary query={query}>{hasItems ? renderList : renderEmptyList}</QueryBoundary>
      {addAction && query.data !== undefined && (hasItems || hasFilters) && (
        <FloatingActionButton {...addAction} />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  separator: { height: spacing.md },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  spinner: { marginTop: spacing.lg },
  dashboardFilters: { paddingTop: spacing.sm },
});
