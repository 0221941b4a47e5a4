import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors, spacing } from '../../theme';
import { AppText, Avatar, Card, Icon } from '../ui';

interface DeskListCardProps {
  name: string;
  /** Muted text at the end of the title's row. */
  detail?: string;
  pills?: ReactNode;
  /** Marks a card that opens a sheet of actions. */
  hasMenu?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The layout that the desk's lists share: an avatar, a title row, a line of content and pills. */
export function DeskListCard({
  name,
  detail,
  pills,
  hasMenu,
  onPress,
  children,
}: DeskListCardProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <Card onPress={onPress} style={styles.card}>
      {!isNarrow && <Avatar name={name} />}
      <View style={styles.content}>
        <View style={styles.row}>
          <AppText variant="cardTitle" weight="bold" numberOfLines={1} style={styles.title}>
            {name}
          </AppText>
          {detail ? (
            <AppText variant="small" color="muted">
              {detail}
            </AppText>
          ) : null}
        </View>
        <View style={styles.row}>{children}</View>
        {pills ? <View style={styles.pills}>{pills}</View> : null}
      </View>
      {hasMenu && (
        <View style={styles.menuIcon}>
          <Icon name="ellipsis-horizontal" size={20} color={colors.muted} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  content: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  menuIcon: { justifyContent: 'center' },
  title: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
