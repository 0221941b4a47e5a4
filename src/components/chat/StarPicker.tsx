import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../theme';
import { formatCount } from '../../utils/numberFormat';
import { RATING_SCORES } from '../desk/RatingStars';
import { Icon, Touchable } from '../ui';

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (score: number) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.stars}>
      {RATING_SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          aria-checked={score === value}
          aria-label={formatCount(score, 'star')}
          onPress={() => onChange(score)}
          style={styles.star}
        >
          <Icon name={score <= value ? 'star' : 'star-outline'} size={32} color={colors.star} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
