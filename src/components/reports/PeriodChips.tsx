import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { ReportPeriods } from '../../types/api';
import { formatCalendarDate } from '../../utils/dateFormat';
import type { PeriodSelection } from '../../utils/reports/reportPeriod';
import { ChipRow, DropdownChip, FilterChip } from '../ui';

interface PeriodChipsProps {
  months: ReportPeriods['months'];
  selection: PeriodSelection;
  onSelect: (selection: PeriodSelection) => void;
  onPressCustom: () => void;
}

export function PeriodChips({
  months,
  selection,
  onSelect,
  onPressCustom,
}: PeriodChipsProps): ReactElement {
  const selectedIndex = selection.kind === 'month' ? selection.monthIndex : -1;
  const selectedMonth = months[selectedIndex];
  return (
    <ChipRow style={styles.row}>
      <FilterChip
        label="Today"
        isSelected={selection.kind === 'today'}
        onPress={() => onSelect({ kind: 'today' })}
      />
      <FilterChip
        label="Week"
        isSelected={selection.kind === 'week'}
        onPress={() => onSelect({ kind: 'week' })}
      />
      <DropdownChip
        title="Month"
        isSearchable={false}
        label={selectedMonth && formatCalendarDate(selectedMonth.from, 'MMMM')}
        options={months.map(({ from }, index) => ({
          value: index,
          label: formatCalendarDate(from, 'MMMM yyyy'),
        }))}
        value={selectedIndex}
        isSelected={selection.kind === 'month'}
        onChange={(monthIndex) => onSelect({ kind: 'month', monthIndex })}
      />
      <FilterChip label="Custom" isSelected={selection.kind === 'custom'} onPress={onPressCustom} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.sm, marginBottom: spacing.xs } });
