import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { colors, spacing } from '../../theme';
import type { TopUpOrder, TopUpStatus } from '../../types/api';
import { formatDateTime } from '../../utils/dateFormat';
import { Card, IconCircle, TitleBlock } from '../ui';

const MARKER_SIZE = 28;

const stepTitles: Record<TopUpStatus, string> = {
  submitted: 'Order submitted',
  paid: 'Payment confirmed',
  applied: 'Service extended',
  rejected: 'Order rejected',
};

const markerStyles = {
  done: { icon: 'checkmark', tone: 'green', isSolid: true },
  rejected: { icon: 'close', tone: 'red', isSolid: true },
  current: { icon: 'time-outline', tone: 'amber' },
  upcoming: { icon: 'ellipsis-horizontal', tone: 'grey' },
} as const;

interface Step {
  title: string;
  subtitle: string;
  marker: keyof typeof markerStyles;
}

const UPCOMING_STEPS: Step[] = [
  { title: 'Payment', subtitle: 'The service desk confirms it', marker: 'current' },
  { title: 'Service extension', subtitle: 'Follows at once', marker: 'upcoming' },
];

export function OrderTimeline({ order }: { order: TopUpOrder }): ReactElement {
  const timeZone = useTimeZone();
  const recordedSteps = order.history.map(({ status, at, userName }): Step => ({
    title: stepTitles[status],
    subtitle: [formatDateTime(at, timeZone), userName].filter(Boolean).join(' · '),
    marker: status === 'rejected' ? 'rejected' : 'done',
  }));
  const steps =
    order.status === 'submitted' ? [...recordedSteps, ...UPCOMING_STEPS] : recordedSteps;

  return (
    <Card>
      {steps.map(({ marker, ...text }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={text.title} accessible style={styles.step}>
            <View style={styles.track}>
              <IconCircle {...markerStyles[marker]} size={MARKER_SIZE} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <TitleBlock {...text} color={marker === 'upcoming' ? 'muted' : 'text'} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xxs, backgroundColor: colors.border },
  text: { flex: 1, flexDirection: 'row', paddingTop: 3 },
  spacedText: { paddingBottom: spacing.lg },
});
