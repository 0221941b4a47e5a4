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

const DELIVERY_HINT =
  'These choices apply on all your devices. While Drumway is closed, your phone decides when to check, so a notification can arrive late.';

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
                isDisabled={!isOnline}
                onChange={(value) => setPreference({ type, isEnabled: value })}
              />
            ))}
          </RowGroup>
          <AppText variant="caption" color="muted">
            {isOnline ? DELIVERY_HINT : OFFLINE_REASON}
          </AppText>
        </>
      )}
    </DetailScaffold>
  );
}
