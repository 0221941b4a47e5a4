import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { ServiceMessage } from '../../types/api';
import { formatDateTime } from '../../utils/dateFormat';
import { AppText, Avatar, Card, StatusPill } from '../ui';
import { HighlightedText } from './HighlightedText';

interface SearchResultCardProps {
  result: ServiceMessage;
  term: string;
  title: string;
  onPress: () => void;
}

export function SearchResultCard({
  result,
  term,
  title,
  onPress,
}: SearchResultCardProps): ReactElement {
  const timeZone = useTimeZone();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={result.userName} size={36} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="small" color="muted">
            {formatDateTime(result.at, timeZone)}
          </AppText>
        </View>
        <HighlightedText
          text={result.text}
          term={term}
          isExcerpt
          variant="bodySmall"
          color="muted"
          numberOfLines={2}
        />
        {result.isPrivate && <StatusPill label="Note" tone="amber" icon="lock-closed" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
