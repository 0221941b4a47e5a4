import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/session';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText, Icon, SectionHeader, Touchable } from '../ui';

const SHORTCUTS = [
  { route: 'Vehicles', label: 'Vehicles', icon: 'mixer-truck', permission: 'dispatch' },
  { route: 'People', label: 'People', icon: 'people', permission: 'dispatch' },
  { route: 'Projects', label: 'Projects', icon: 'flag', permission: 'dispatch' },
  { route: 'Plants', label: 'Plants', icon: 'business', permission: 'dispatch' },
  { route: 'Tanks', label: 'Tanks', icon: 'silo', permission: 'view_tanks' },
  { route: 'Reports', label: 'Reports', icon: 'stats-chart', permission: 'dispatch' },
  { route: 'TopUps', label: 'Top-up', icon: 'wallet', permission: 'top_up' },
] as const;

export function ManageGrid(): ReactElement {
  const navigation = useNavigation();
  const { permissions } = useAccount();
  const shortcuts = SHORTCUTS.filter(({ permission }) => permissions.includes(permission));
  return (
    <>
      <SectionHeader title="Manage" />
      <View style={styles.grid}>
        {shortcuts.map(({ route, label, icon }) => (
          <Touchable
            key={route}
            aria-label={label}
            onPress={() => navigation.navigate(route)}
            style={styles.shortcut}
          >
            <View style={styles.icon}>
              <Icon name={icon} size={icon === 'mixer-truck' ? 30 : 24} color={colors.primary} />
            </View>
            <AppText variant="small" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  shortcut: { width: '25%', alignItems: 'center', gap: 6 },
  icon: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
