import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../context/session';
import { useNow } from '../../../hooks/useNow';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { colors, spacing } from '../../../theme';
import { formatCalendarDay } from '../../../utils/dateFormat';
import { formatCount } from '../../../utils/numberFormat';
import { toCalendarDate } from '../../../utils/timeZone';
import { AppText } from '../../ui';

function Separator({ label, color }: { label: string; color: 'muted' | 'danger' }): ReactElement {
  const line = <View style={[styles.line, { backgroundColor: colors[color] }]} />;
  return (
    <View style={styles.row}>
      {line}
      <AppText variant="small" weight="semibold" color={color}>
        {label}
      </AppText>
      {line}
    </View>
  );
}

export function DaySeparator({ date }: { date: string }): ReactElement {
  const today = toCalendarDate(useNow(60_000), useTimeZone());
  return <Separator label={formatCalendarDay(date, today)} color="muted" />;
}

export function UnreadSeparator({ unreadCount }: { unreadCount: number }): ReactElement {
  const isDesk = useAccount().user.role === 'desk';
  const label = isDesk
    ? formatCount(unreadCount, 'unread message')
    : formatCount(unreadCount, 'new reply', 'new replies');
  return <Separator label={label} color="danger" />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  line: { flex: 1, height: 1, opacity: 0.25 },
});
