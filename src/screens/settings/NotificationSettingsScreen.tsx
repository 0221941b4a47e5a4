import type { ReactElement } from 'react';

import { notificationStyles } from '../../components/notifications/notificationStyles';
import { PermissionStatus } from '../../components/notifications/PermissionStatus';
import {
  AppText,
  DetailScaffold,
  OFFLINE_REASON,
  RowGroup,
  SectionHeader,
  SwitchRow,
} from '../../components/ui';
import {
  useNotificationPreferences,
  useSetNotificationPreference,
} from '../../hooks/notifications/useNotificationPreferences';
import { useIsOnline } from '../../hooks/useIsOnline';

export function NotificationSettingsScreen(): ReactElement {
  const query = useNotificationPreferences();
  const setPreference = useSetNotificationPreference();
  const isOnline = useIsOnline();
  return (
    <DetailScaffold title="Notifications" query={query}>
      {({ items }) => (
        <>
          <PermissionStatus />
          <SectionHeader title="Notify me about" />
          <RowGroup>
            {items.map(({ type, isEnabled }) => (
              <SwitchRow
                key={type}
                {...notificationStyles[type]}
                value={isEnabled}
                disabledReason={isOnline ? null : OFFLINE_REASON}
                onChange={(value) => setPreference({ type, isEnabled: value })}
              />
            ))}
          </RowGroup>
          <AppText variant="caption" color="muted">
            These choices apply on all your devices. While Drumway is closed, your phone decides
            when to check, so a notification can arrive late.
          </AppText>
        </>
      )}
    </DetailScaffold>
  );
}
