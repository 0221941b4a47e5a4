import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { Task } from '../../types/api';
import { NewTripSheet } from '../dispatch/NewTripSheet';
import { ActionMenu, Button, ButtonRow, OFFLINE_REASON } from '../ui';
import { CancelTaskSheet, CompleteTaskSheet } from './CloseTaskSheets';

export function TaskActionMenu({ task }: { task: Task }): ReactElement {
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const offlineReason = useIsOnline() ? null : OFFLINE_REASON;
  return (
    <>
      <ActionMenu
        title={task.code}
        subtitle={task.projectName}
        actions={[
          task.canEdit && {
            label: 'Edit task',
            icon: 'create-outline',
            disabledReason: offlineReason,
            onPress: () => navigation.navigate('TaskEdit', { taskId: task.id }),
          },
          {
            label: 'Ask the service desk',
            icon: 'chatbubbles-outline',
            onPress: () =>
              navigation.navigate('ServiceChat', { reference: { type: 'task', id: task.id } }),
          },
          task.canComplete && {
            label: 'Cancel task',
            icon: 'close-circle-outline',
            isDestructive: true,
            disabledReason: task.canCancel
              ? offlineReason
              : 'A truck has reached the site. Complete the task instead.',
            onPress: () => setIsCancelling(true),
          },
        ]}
      />
      <CancelTaskSheet
        task={task}
        isVisible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}

export function OpenTaskButtons({ task }: { task: Task }): ReactElement {
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'complete' | 'trip' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ButtonRow disabledReason={isOnline ? null : OFFLINE_REASON}>
        <Button
          label="Complete task"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('complete')}
        />
        <Button
          label="Add trip"
          icon="add"
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('trip')}
        />
      </ButtonRow>
      <CompleteTaskSheet task={task} isVisible={openSheet === 'complete'} onClose={closeSheet} />
      <NewTripSheet taskId={task.id} isVisible={openSheet === 'trip'} onClose={closeSheet} />
    </>
  );
}
