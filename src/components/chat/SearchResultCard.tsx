import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { ServiceMessage } from '../../types/api';
import { formatDateTime } from '../../utils/dateFormat';
import { getFirstName } from '../../utils/people/personName';
import { AppText, Avatar, Card, StatusPill } from '../ui';
import { HighlightedText } from './HighlightedText';

interface SearchResultCardProps {
  result: ServiceMessage;
  term: string;
  /** Heads the card in place of the author, in a search of several conversations. */
  companyName?: string;
  onPress: () => void;
}

export function SearchResultCard({
  result,
  term,
  companyName,
  onPress,
}: SearchResultCardProps): ReactElement {
  const title = companyName ?? result.userName;
  const time = formatDateTime(result.at, useTimeZone());
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={title} size={36} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {result.isPrivate && <StatusPill label="Note" tone="amber" icon="lock-closed" />}
        </View>
        <HighlightedText
          text={result.text}
          term={term}
          isExcerpt
          variant="bodySmall"
          numberOfLines={2}
        />
        <AppText variant="small" color="muted" numberOfLines={1}>
          {companyName ? `${getFirstName(result.userName)} · ${time}` : time}
        </AppText>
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
