import type { ReactElement } from 'react';

import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Notice, PermissionNotice } from '../ui';

const TITLE = 'Notifications are off on this phone';
const CONSEQUENCE = 'You only see alerts while Drumway is open.';

export function PermissionStatus(): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();
  switch (permission) {
    case undefined:
      return null;
    case 'granted':
      return <Notice tone="green" message="Notifications are allowed on this phone." />;
    case 'blocked':
      return <PermissionNotice title={TITLE} message={CONSEQUENCE} />;
    case 'requestable':
      return (
        <Notice
          tone="amber"
          icon="notifications-off"
          title={TITLE}
          message={CONSEQUENCE}
          action={{ label: 'Turn on', onPress: () => void requestPermission() }}
        />
      );
  }
}
