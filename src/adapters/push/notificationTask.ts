import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'receive-notifications';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope: the system runs the task without mounting a component. */
export function defineNotificationTask(receiveNotifications: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await receiveNotifications();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn);
}
