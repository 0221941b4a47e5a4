import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { CompanyUser } from '../../types/api';
import { roleStyles } from '../../utils/people/roles';
import { AppText, Avatar, Card, StatusPill, Touchable } from '../ui';
import { CallButton } from './CallButton';

interface PersonCardProps {
  user: CompanyUser;
  isCurrentUser: boolean;
  /** Omitted for a role that cannot edit people. */
  onPress?: () => void;
}

export function PersonCard({ user, isCurrentUser, onPress }: PersonCardProps): ReactElement {
  const content = (
    <>
      <Avatar name={user.name} size={44} tone={user.active ? undefined : 'grey'} />
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {isCurrentUser ? `${user.name} (you)` : user.name}
        </AppText>
        <View style={styles.pills}>
          <StatusPill {...roleStyles[user.role]} />
          {!user.active && <StatusPill label="Deactivated" />}
          {user.active && user.role === 'driver' && (
            <StatusPill
              label={user.vehicle?.plate ?? 'No truck'}
              icon="mixer-truck"
              tone={user.vehicle ? 'grey' : 'amber'}
            />
          )}
          {user.active && user.tankPermission && <StatusPill label="Tanks" icon="silo" />}
        </View>
      </View>
    </>
  );
  return (
    <Card style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} hitSlop={spacing.lg} style={[styles.row, styles.fill]}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={[styles.row, styles.fill]}>
          {content}
        </View>
      )}
      {!isCurrentUser && <CallButton person={user} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  text: { flex: 1, gap: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
