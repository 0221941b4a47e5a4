import type { ReactElement } from 'react';

import { DeskSettingsSection } from '../../components/desk/DeskSettingsSection';
import { PasswordRow } from '../../components/settings/PasswordRow';
import { ProfileCard } from '../../components/settings/ProfileCard';
import {
  AppText,
  Button,
  MenuRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SectionHeader,
} from '../../components/ui';
import { useDependencies } from '../../context/dependencies';
import { useAccount, useHasPermission } from '../../context/session';
import { useSignOut } from '../../hooks/session/useSignOut';
import type { ScreenProps } from '../../types/navigation';
import { getTimeZoneCity } from '../../utils/timeZone';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { user, company } = useAccount();
  const canManageCompany = useHasPermission('manage_company');
  const isDesk = useHasPermission('desk');
  const { appVersion } = useDependencies();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Screen>
      <ScreenHeader title="Settings" subtitle={company?.name} />
      <ScreenScroll>
        <ProfileCard />
        <RowGroup>
          <PasswordRow />
          {(company || user.role === 'desk') && (
            <MenuRow
              icon="notifications"
              label="Notifications"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
        </RowGroup>
        {canManageCompany && company && (
          <>
            <SectionHeader title="Company" />
            <RowGroup>
              <MenuRow
                icon="business"
                tone="teal"
                label="Company settings"
                description={`${getTimeZoneCity(company.timeZone)} time · ${company.concreteAgeLimitMinutes} min age limit`}
                onPress={() => navigation.navigate('CompanySettings')}
              />
              <MenuRow
                icon="key"
                tone="teal"
                label="Ingest keys"
                description="For trackers and tank sensors"
                onPress={() => navigation.navigate('IngestKeys')}
              />
            </RowGroup>
          </>
        )}
        {isDesk && <DeskSettingsSection />}
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"
          tone="red"
          isLoading={isSigningOut}
          onPress={signOut}
        />
        <AppText variant="caption" color="muted" align="center">{`Drumway ${appVersion}`}</AppText>
      </ScreenScroll>
    </Screen>
  );
}
