import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Icon } from '../ui';

export const RATING_SCORES = [1, 2, 3, 4, 5];

export function RatingStars({
  rating,
  size = 14,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${rating} of ${RATING_SCORES.length} stars`}
      style={styles.row}
    >
      {RATING_SCORES.map((score) => (
        <Icon
          key={score}
          name={score <= rating ? 'star' : 'star-outline'}
          size={size}
          color={colors.star}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
