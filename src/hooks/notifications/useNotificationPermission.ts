import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useConfirm } from '../../components/ui';
import { useDependencies } from '../../context/dependencies';
import { useAccount, useSession } from '../../context/session';
import type { Role } from '../../types/api';
import type { NotificationPermission } from '../../types/push';

const PERMISSION_QUERY_KEY = ['notificationPermission'];
const PROMPT_SHOWN_KEY = 'push/promptShown';

const OFFICE_REASON =
  'Hear about low tanks and replies from the service desk while you’re in another app.';
const promptReasons: Record<Role, string> = {
  manager: OFFICE_REASON,
  dispatcher: OFFICE_REASON,
  driver: 'Hear about new and cancelled trips while your phone is locked.',
  desk: 'Hear about customers’ messages and top-up orders while you’re in another app.',
};

interface PermissionState {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Read again on each return to the foreground, which covers a visit to the system's settings. */
export function useNotificationPermission(): PermissionState {
  const { notifier } = useDependencies();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    meta: { persist: false },
  });
  const requestPermission = async (): Promise<void> => {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifier.requestPermission());
  };
  return { permission, requestPermission };
}

/** Explains the benefit once after sign-in, because iOS shows its own prompt only once. */
export function useNotificationPrompt(): void {
  const { storage } = useSession();
  const { user, company } = useAccount();
  const confirm = useConfirm();
  const { permission, requestPermission } = useNotificationPermission();
  const isSetUp = company !== null || user.role === 'desk';

  const showPrompt = useEffectEvent(async () => {
    if (await storage.getItem(PROMPT_SHOWN_KEY)) return;
    await storage.setItem(PROMPT_SHOWN_KEY, 'true');
    const isAccepted = await confirm({
      title: 'Turn on notifications?',
      message: promptReasons[user.role],
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await requestPermission();
  });

  useEffect(() => {
    if (isSetUp && permission === 'requestable') showPrompt().catch(console.warn);
  }, [isSetUp, permission]);
}
