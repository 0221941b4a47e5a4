import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import type { ReportView } from '../../utils/reports/reportView';
import { AppText, Button, RowGroup } from '../ui';

const ROWS_PER_PAGE = 30;
const LAST_COLUMN_WIDTH = 84;

const textStylesByKind = {
  heading: { variant: 'small', color: 'muted' },
  item: { variant: 'bodySmall' },
  total: { variant: 'bodySmall', weight: 'bold' },
} as const;

interface TableRowProps {
  kind: keyof typeof textStylesByKind;
  name: string;
  detail?: string;
  cells: string[];
}

function TableRow({ kind, name, detail, cells }: TableRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const textStyle = textStylesByKind[kind];
  return (
    <View accessible testID="report-row" style={styles.row}>
      <View style={styles.columns}>
        <AppText {...textStyle} style={styles.name}>
          {name}
        </AppText>
        {cells.map((cell, index) => {
          const isLast = index === cells.length - 1;
          return (
            <AppText
              key={index}
              color={isLast || kind === 'total' ? 'text' : 'muted'}
              {...textStyle}
              align="right"
              style={[styles.cell, isLast && { minWidth: LAST_COLUMN_WIDTH * fontScale }]}
            >
              {cell}
            </AppText>
          );
        })}
      </View>
      {detail ? (
        <AppText variant="small" color="muted" numberOfLines={2}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

export function ReportTable({ view }: { view: ReportView }): ReactElement {
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_PAGE);
  const hiddenRowCount = view.rows.length - visibleRowCount;
  return (
    <RowGroup>
      <TableRow kind="heading" name={view.nameHeading} cells={view.columnHeadings} />
      {view.rows.slice(0, visibleRowCount).map(({ key, name, detail, cells }) => (
        <TableRow key={key} kind="item" name={name} detail={detail} cells={cells} />
      ))}
      {hiddenRowCount > 0 && (
        <Button
          label={`Show more (${hiddenRowCount} left)`}
          variant="text"
          size="small"
          onPress={() => setVisibleRowCount(visibleRowCount + ROWS_PER_PAGE)}
        />
      )}
      <TableRow kind="total" name="Total" cells={view.totalCells} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: 11 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
  cell: { fontVariant: ['tabular-nums'] },
});
