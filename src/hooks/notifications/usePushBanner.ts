import { useEffect, useSyncExternalStore } from 'react';

import { useSession } from '../../context/session';
import type { PushMessage } from '../../types/push';
import { useIsForeground } from '../useIsForeground';
import { useStore } from '../useStore';
import { useSubjectNavigation } from './useSubjectNavigation';

interface Banner {
  message: PushMessage;
  onOpen: () => void;
  onDismiss: () => void;
}

/** The banner to show now. A chat message is dropped while its thread is open. */
export function usePushBanner(): Banner | null {
  const { push } = useSession();
  const [message] = useStore(push.banners);
  const { container, isSubjectOpen, openSubject } = useSubjectNavigation();
  const isForeground = useIsForeground();
  const isSuppressed = useSyncExternalStore(
    (onChange) => container.addListener('state', onChange),
    () => message?.type === 'service_message' && isSubjectOpen(message),
  );

  useEffect(() => {
    if (message && isSuppressed) push.dismissBanner(message.id);
  }, [isSuppressed, message, push]);

  if (!message || isSuppressed || !isForeground) return null;
  const onDismiss = (): void => push.dismissBanner(message.id);
  const onOpen = (): void => {
    onDismiss();
    openSubject(message);
  };
  return { message, onOpen, onDismiss };
}
