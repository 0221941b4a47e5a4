import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../theme';
import type { BoardVehicle } from '../../types/api';
import type { BoardColumn } from '../../utils/dispatch/boardColumns';
import { AppText } from '../ui';
import { StatusShortcuts } from './StatusShortcuts';

const COLUMN_WIDTH = 158;
const COLUMN_GAP = 10;
const MAX_WIDTH_SCALE = 1.4;

export interface BoardColumnsHandle {
  showVehicle: (vehicleId: string) => void;
}

interface BoardColumnsProps {
  ref: Ref<BoardColumnsHandle>;
  columns: BoardColumn[];
  renderCard: (vehicle: BoardVehicle, column: BoardColumn) => ReactElement;
}

export function BoardColumns({ ref, columns, renderCard }: BoardColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnWidth = COLUMN_WIDTH * Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
  const scrollRef = useRef<ScrollView>(null);
  const listRefs = useRef<(FlatList<BoardVehicle> | null)[]>([]);

  const showColumn = (columnIndex: number): void =>
    scrollRef.current?.scrollTo({ x: columnIndex * (columnWidth + COLUMN_GAP) });

  useImperativeHandle(ref, () => ({
    showVehicle: (vehicleId) => {
      columns.forEach(({ vehicles }, columnIndex) => {
        const index = vehicles.findIndex(({ id }) => id === vehicleId);
        if (index === -1) return;
        showColumn(columnIndex);
        listRefs.current[columnIndex]?.scrollToIndex({ index });
      });
    },
  }));

  return (
    <>
      <StatusShortcuts
        columns={columns}
        onPress={(workStatus) =>
          showColumn(columns.findIndex((column) => column.workStatus === workStatus))
        }
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        snapToInterval={columnWidth + COLUMN_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.columns}
      >
        {columns.map((column, columnIndex) => (
          <View
            key={column.id}
            role="group"
            aria-label={column.title}
            style={{ width: columnWidth }}
          >
            <View style={styles.header}>
              <View style={[styles.dot, { backgroundColor: tones[column.tone].text }]} />
              <AppText
                role="heading"
                variant="caption"
                weight="bold"
                numberOfLines={1}
                style={styles.title}
              >
                {column.title}
              </AppText>
              <AppText variant="caption" weight="semibold" color="muted">
                {column.vehicles.length}
              </AppText>
            </View>
            <FlatList
              ref={(list) => void (listRefs.current[columnIndex] = list)}
              data={column.vehicles}
              keyExtractor={(vehicle) => vehicle.id}
              renderItem={({ item }) => renderCard(item, column)}
              initialNumToRender={6}
              windowSize={5}
              showsVerticalScrollIndicator={false}
              onScrollToIndexFailed={({ index, averageItemLength }) =>
                listRefs.current[columnIndex]?.scrollToOffset({ offset: index * averageItemLength })
              }
              style={styles.scroll}
              contentContainerStyle={styles.cards}
              ListEmptyComponent={
                <View style={styles.empty}>
                  <AppText variant="caption" color="muted">
                    No trucks
                  </AppText>
                </View>
              }
            />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  title: { flexShrink: 1 },
  cards: { gap: spacing.sm, paddingBottom: spacing.lg },
  empty: {
    alignItems: 'center',
    paddingVertical: spacing.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
});
