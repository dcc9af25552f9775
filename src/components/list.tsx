import { FlashList } from '@shopify/flash-list';
import { Platform, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { EmptyState, type EmptyStateProps } from './empty-state';
import { ErrorState, LoadingState } from './query-view';
import { useGutter } from './use-gutter';

import type { LiveList } from '@/providers/use-live-list';
import type { ReactNode } from 'react';

/** Every row within this distance of the screen renders again on each keystroke of a search. */
const DRAW_DISTANCE = 250;
/** By default, rows that a fast scroll passes are not reported. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface ListProps<Row> {
  /** A `useLiveList` result, or `{ rows }` for rows that are already in memory. */
  list: Pick<LiveList<Row>, 'rows'> & Partial<LiveList<Row>>;
  getKey(row: Row): string;
  /** The list draws the card and the dividers around what this returns. */
  renderRow(row: Row): ReactNode;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Consecutive rows with one key share a card, under the header of their first row. */
  sections?: { getKey(row: Row): string; renderHeader(firstRow: Row): ReactNode };
}

export function List<Row>({
  list,
  getKey,
  renderRow,
  empty,
  header,
  sections,
}: ListProps<Row>): ReactNode {
  const colors = useColors();
  const gutter = useGutter();
  const rows = list.error ? [] : (list.rows ?? []);

  function isInSameSection(row: Row, neighbour: Row | undefined): boolean {
    return neighbour !== undefined && sections?.getKey(row) === sections?.getKey(neighbour);
  }

  function renderPlaceholder(): ReactNode {
    if (list.error) return <ErrorState error={list.error} onRetry={() => list.refetch?.()} />;
    return list.rows ? <EmptyState {...empty} /> : <LoadingState />;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) => {
        const isFirst = !isInSameSection(item, rows[index - 1]);
        const isLast = !isInSameSection(item, rows[index + 1]);
        return (
          <>
            {isFirst && sections && (
              <View style={[styles.sectionHeader, { marginHorizontal: gutter }]}>
                {sections.renderHeader(item)}
              </View>
            )}
            <View
              style={[
                styles.cell,
                isFirst && styles.firstCell,
                isLast && styles.lastCell,
                {
                  backgroundColor: colors.card,
                  borderColor: colors.border,
                  marginHorizontal: gutter,
                },
              ]}
            >
              {renderRow(item)}
            </View>
          </>
        );
      }}
      ListHeaderComponent={
        header ? <View style={[styles.header, { paddingHorizontal: gutter }]}>{header}</View> : null
      }
      ListEmptyComponent={<View style={{ paddingHorizontal: gutter }}>{renderPlaceholder()}</View>}
      drawDistance={DRAW_DISTANCE}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        list.reportPosition?.(viewableItems[0]?.index ?? 0)
      }
      // The default keeps the old first row in position, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      // Android has no keyboard insets, so its keyboard would cover the last rows.
      keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionHeader: { paddingBottom: spacing.sm },
  cell: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
