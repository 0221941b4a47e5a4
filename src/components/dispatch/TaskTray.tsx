import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import type { Board, BoardTask } from '../../types/api';
import { describeLoadDue } from '../../utils/dispatch/loadDue';
import { formatCount, formatVolume } from '../../utils/numberFormat';
import { AppText, Button, Card, IconButton, OFFLINE_REASON, StatusPill } from '../ui';

/** The shares of the window's height that the task list can take. */
const LIST_HEIGHT_FRACTIONS = { collapsed: 0.18, expanded: 0.5 };

interface TaskTrayProps extends Pick<Board, 'tasks' | 'plants'> {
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

/** The plant is named only when there is a choice, since it decides which queue to send from. */
function describeTask(task: BoardTask, plants: Board['plants']): string {
  const plantName = plants.length > 1 && plants.find(({ id }) => id === task.plantId)?.name;
  return [`${formatVolume(task.toSendM3)} to send`, task.grade, plantName, task.pourPart]
    .filter(Boolean)
    .join(' · ');
}

export function TaskTray({
  tasks,
  plants,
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
        <View style={styles.heading}>
          <AppText role="heading" aria-live="polite" variant="cardTitle" weight="bold">
            {getTrayTitle(tasks.length, selectedPlate)}
          </AppText>
          {!isOnline && (
            <AppText variant="small" color="muted">
              {OFFLINE_REASON}
            </AppText>
          )}
        </View>
        {onClearSelection ? (
          <Button
            label="Clear"
            aria-label="Clear selected truck"
            variant="text"
            size="small"
            onPress={onClearSelection}
          />
        ) : (
          <Button
            label={tasks.length === 0 ? 'New task' : 'New'}
            aria-label="New task"
            icon="add"
            variant="text"
            size="small"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('TaskEdit')}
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
            <View style={styles.taskTitle}>
              <AppText variant="label" weight="bold" numberOfLines={1} style={styles.text}>
                {task.projectName}
              </AppText>
              <StatusPill {...describeLoadDue(task, now, timeZone)} />
            </View>
            <AppText variant="small" color="muted" numberOfLines={1}>
              {describeTask(task, plants)}
            </AppText>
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
  heading: { flex: 1, paddingVertical: spacing.xs },
  text: { flex: 1 },
  list: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  task: { gap: spacing.xxs, paddingHorizontal: 14, paddingVertical: spacing.sm },
  taskTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
