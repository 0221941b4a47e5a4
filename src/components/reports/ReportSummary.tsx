import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, seriesGradients, spacing } from '../../theme';
import type { ReportView } from '../../utils/reports/reportView';
import { AppText, Card, Figure } from '../ui';
import { BarChart } from './BarChart';

export function ReportSummary({ view }: { view: ReportView }): ReactElement {
  const hasLegend = view.series.length > 1;
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {view.series.map(({ label, total }, index) => (
          <View key={label} style={styles.growing}>
            <View style={styles.label}>
              {hasLegend && (
                <View style={[styles.swatch, { backgroundColor: seriesGradients[index]?.[0] }]} />
              )}
              <AppText variant="caption" color="muted" style={styles.growing}>
                {label}
              </AppText>
              {!hasLegend && (
                <AppText variant="caption" color="muted">
                  {view.summary}
                </AppText>
              )}
            </View>
            <Figure value={view.formatValue(total)} unit={view.unit} />
          </View>
        ))}
      </View>
      <BarChart view={view} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  growing: { flexGrow: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
