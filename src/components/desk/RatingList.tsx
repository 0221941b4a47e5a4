import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { Rating } from '../../types/api';
import { formatDay } from '../../utils/dateFormat';
import { AppText, Card, EmptyState, RowGroup } from '../ui';
import { RatingStars } from './RatingStars';

export function RatingList({ ratings }: { ratings: Rating[] }): ReactElement {
  const timeZone = useTimeZone();
  if (ratings.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="star-outline"
          title="No ratings yet"
          hint="They can rate the desk after you resolve their conversation."
        />
      </Card>
    );
  }
  return (
    <RowGroup>
      {ratings.map(({ id, rating, comment, userName, at }) => (
        <View key={id} style={styles.row}>
          <RatingStars rating={rating} size={16} />
          {comment ? <AppText variant="bodySmall">{comment}</AppText> : null}
          <AppText variant="caption" color="muted">
            {userName} · {formatDay(at, timeZone)}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: spacing.md } });
