import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';

import { useNotificationPrompt } from '../../hooks/notifications/useNotificationPermission';
import { usePushBanner } from '../../hooks/notifications/usePushBanner';
import { useSystemNotificationTaps } from '../../hooks/notifications/useSubjectNavigation';
import { PushBanner } from './PushBanner';

/** Mount it after the role's navigator, so that a tap from a cold start finds the routes ready. */
export function PushHost(): ReactElement | null {
  const banner = usePushBanner();
  useSystemNotificationTaps();
  useNotificationPrompt();
  if (!banner) return null;
  // The portal lifts the banner above an open sheet.
  return (
    <Portal key={banner.message.id}>
      <PushBanner key={banner.message.id} {...banner} />
    </Portal>
  );
}
