import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import type { TopUpQuote } from '../../types/api';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { AppText, Card, InputFrame, useFormField } from '../ui';

export function PackageField({ name, quote }: { name: string; quote: TopUpQuote }): ReactElement {
  const field = useFormField<number>(name);
  const tileWidth = useIsNarrowScreen() ? '45%' : '30%';
  return (
    <InputFrame label="Package" error={field.error}>
      <View role="radiogroup" aria-label="Package" style={styles.grid}>
        {quote.packages.map(({ months, amount }) => {
          const isSelected = months === field.value;
          const duration = formatCount(months, 'month');
          const price = formatMoney(amount, quote.currency);
          return (
            <Card
              key={months}
              isFlat
              isSelected={isSelected}
              label={`${duration}, ${price}`}
              onPress={() => field.onChange(months)}
              style={[styles.tile, { flexBasis: tileWidth }]}
            >
              <AppText variant="label" weight="bold" color={isSelected ? 'primary' : 'text'}>
                {duration}
              </AppText>
              <AppText variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
                {price}
              </AppText>
            </Card>
          );
        })}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
});
