import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import type { BoardTask } from '../../types/api';
import { describeLoadDue } from '../../utils/dispatch/loadDue';
import { formatCount, formatVolume } from '../../utils/numberFormat';
import { AppText, Button, Card, IconButton, OFFLINE_REASON, StatusPill } from '../ui';

/** The shares of the window's height that the task list can take. */
const LIST_HEIGHT_FRACTIONS = { collapsed: 0.18, expanded: 0.5 };

interface TaskTrayProps {
  tasks: BoardTask[];
  now: Date;
  /** The plate of the vehicle that a pressed task receives. */
  selectedPlate: string | undefined;
  onTaskPress: (task: BoardTask) => void;
  /** Undefined while no vehicle is selected. */
  onClearSelection: (() => void) | undefined;
}

function getTrayTitle(taskCount: number, selectedPlate: string | undefined): string {
  if (taskCount === 0) return 'No task needs a truck';
  if (selectedPlate) return `Send ${selectedPlate} to…`;
  return `${formatCount(taskCount, 'task needs', 'tasks need')} a truck`;
}

export function TaskTray({
  tasks,
  now,
  selectedPlate,
  onTaskPress,
  onClearSelection,
}: TaskTrayProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View
      role="group"
      aria-label="Tasks that need a truck"
      style={[styles.tray, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" aria-live="polite" variant="cardTitle" weight="bold">
            {getTrayTitle(tasks.length, selectedPlate)}
          </AppText>
          {!isOnline && (
            <AppText variant="small" color="muted">
              {OFFLINE_REASON}
            </AppText>
          )}
        </View>
        {tasks.length === 0 && (
          <Button
            label="New task"
            icon="add"
            variant="text"
            size="small"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('TaskEdit')}
          />
        )}
        {onClearSelection && (
          <Button
            label="Clear"
            aria-label="Clear selected truck"
            variant="text"
            size="small"
            onPress={onClearSelection}
          />
        )}
        {tasks.length > 1 && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={isExpanded ? 'Show fewer tasks' : 'Show more tasks'}
            variant="muted"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <FlatList
        data={tasks}
        keyExtractor={(task) => task.id}
        style={{ maxHeight: height * LIST_HEIGHT_FRACTIONS[isExpanded ? 'expanded' : 'collapsed'] }}
        contentContainerStyle={styles.list}
        renderItem={({ item: task }) => (
          <Card isFlat isDisabled={!isOnline} onPress={() => onTaskPress(task)} style={styles.task}>
            <View style={styles.text}>
              <AppText variant="label" weight="bold" numberOfLines={1}>
                {task.projectName}
              </AppText>
              <AppText variant="small" color="muted" numberOfLines={2}>
                {[task.grade, `${formatVolume(task.toSendM3)} to send`, task.pourPart]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </View>
            <StatusPill {...describeLoadDue(task, now, timeZone)} />
          </Card>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  list: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  task: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
