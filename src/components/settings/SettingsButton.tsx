import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../ui';

/** For the `DashboardHeader` of each role's first screen. */
export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      label="Settings"
      variant="inverse"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
