import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../theme';
import {
  getBarPercentage,
  getChartData,
  type ChartData,
  type ReportView,
} from '../../utils/reports/reportView';
import { AppText } from '../ui';
import { Bar } from './Bar';

const MAX_BAR_COUNT = 10;
const COLUMN_CHART_HEIGHT = 128;
/** The screen's and the card's padding on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.xl + spacing.lg);
/** An upper estimate for the 12 pt labels. */
const CHARACTER_WIDTH = 8.5;

function ColumnChart({ rows, maxValue, formatValue }: ChartData): ReactElement {
  return (
    <View style={styles.columns}>
      {rows.map(({ key, name, values: [value = 0] }) => (
        <View key={key} style={styles.column}>
          <AppText variant="small" weight="bold" numberOfLines={1}>
            {formatValue(value)}
          </AppText>
          <View style={styles.columnBar}>
            <Bar
              seriesIndex={0}
              direction="up"
              width="100%"
              height={Math.ceil((COLUMN_CHART_HEIGHT * getBarPercentage(value, maxValue)) / 100)}
            />
          </View>
          <View style={styles.axis}>
            <AppText variant="small" color="muted" align="center" numberOfLines={1}>
              {name}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

function RowChart({ rows, maxValue, formatValue }: ChartData): ReactElement {
  const { fontScale } = useWindowDimensions();
  const valueLengths = rows.flatMap((row) => row.values.map((value) => formatValue(value).length));
  const valueWidth = Math.max(...valueLengths) * CHARACTER_WIDTH * fontScale;
  return (
    <View style={styles.rows}>
      {rows.map(({ key, name, values }) => (
        <View key={key}>
          <AppText variant="caption" numberOfLines={1}>
            {name}
          </AppText>
          {values.map((value, seriesIndex) => (
            <View key={seriesIndex} style={styles.row}>
              <View style={styles.rowBar}>
                <Bar
                  seriesIndex={seriesIndex}
                  direction="right"
                  width={`${getBarPercentage(value, maxValue)}%`}
                  height={10}
                />
              </View>
              <AppText variant="small" weight="bold" align="right" style={{ minWidth: valueWidth }}>
                {formatValue(value)}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Draws columns where every label fits under its column, and horizontal bars otherwise. */
export function BarChart({ view }: { view: ReportView }): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const chart = getChartData(view, MAX_BAR_COUNT);
  if (chart.rows.length === 0) return null;

  const labels = chart.rows.flatMap(({ name, values }) => [name, ...values.map(view.formatValue)]);
  const labelWidth = Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH * fontScale;
  const columnWidth = (width - HORIZONTAL_INSET) / chart.rows.length;
  const hasColumns = view.series.length === 1 && labelWidth <= columnWidth;

  return (
    <View
      accessible
      role="img"
      aria-label={`Bar chart: ${view.title}. The table below has its figures.`}
      style={styles.rows}
    >
      {hasColumns ? <ColumnChart {...chart} /> : <RowChart {...chart} />}
      {chart.caption ? (
        <AppText variant="small" color="muted">
          {chart.caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  columnBar: { width: '72%', maxWidth: 72, marginTop: spacing.xs },
  axis: { alignSelf: 'stretch', paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.border },
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowBar: { flex: 1 },
});
