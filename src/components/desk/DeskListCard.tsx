import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Avatar, Card } from '../ui';

interface DeskListCardProps {
  name: string;
  /** Muted text at the end of the title's row. */
  detail?: string;
  pills?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** The layout that the desk's lists share: an avatar, a title row, a line of content and pills. */
export function DeskListCard({
  name,
  detail,
  pills,
  onPress,
  children,
}: DeskListCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={name} />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  content: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
