import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../theme';
import type { TripStatus } from '../../types/api';
import { tripStatusStyles } from '../../utils/trips/tripStatus';
import { AppText, Card, Icon, Touchable, type IconName } from '../ui';

type StepState = 'done' | 'queued' | 'skipped' | 'next' | 'upcoming' | 'cancelled';

export interface TimelineStep {
  status: TripStatus;
  state: StepState;
  /** At the end of the row, such as the time. */
  value?: string;
  /** Under the label, such as who set the stage. */
  detail?: string;
  onPress?: () => void;
}

const MARKER_SIZE = 24;

const markerStyles: Record<StepState, { color: string; icon?: IconName }> = {
  done: { color: tones.green.text, icon: 'checkmark' },
  queued: { color: tones.amber.text, icon: 'time' },
  skipped: { color: colors.faint, icon: 'remove' },
  cancelled: { color: tones.red.text, icon: 'close' },
  next: { color: colors.primary },
  upcoming: { color: colors.borderStrong },
};

function StepContent({ status, state, value, detail }: TimelineStep): ReactElement {
  const { color, icon } = markerStyles[state];
  const isMuted = state === 'upcoming' || state === 'skipped';
  return (
    <>
      <View
        style={[
          styles.marker,
          { borderColor: color, backgroundColor: icon ? color : colors.surface },
        ]}
      >
        {icon && <Icon name={icon} size={14} color={colors.onPrimary} />}
      </View>
      <View style={detail ? styles.textWithDetail : styles.text}>
        <AppText
          variant="cardTitle"
          weight={isMuted ? 'regular' : 'semibold'}
          color={isMuted ? 'muted' : 'text'}
        >
          {tripStatusStyles[status].label}
        </AppText>
        {detail ? (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant="bodySmall"
          color="muted"
          tone={state === 'queued' ? 'amber' : undefined}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
    </>
  );
}

export function StageTimeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <View key={step.status}>
          <View
            style={[
              styles.connector,
              index === 0 && styles.firstConnector,
              index === steps.length - 1 && styles.lastConnector,
            ]}
          />
          {step.onPress ? (
            <Touchable
              aria-label={`Skip to ${tripStatusStyles[step.status].label}`}
              onPress={step.onPress}
              style={styles.row}
            >
              <StepContent {...step} />
              <Icon name="chevron-forward" size={18} color={colors.faint} />
            </Touchable>
          ) : (
            <View accessible style={styles.row}>
              <StepContent {...step} />
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  connector: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  firstConnector: { top: '50%' },
  lastConnector: { bottom: '50%' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  // A label is one word, so the value wraps in its place.
  text: { flexGrow: 1 },
  textWithDetail: { flex: 1 },
  value: { flexShrink: 1 },
});
