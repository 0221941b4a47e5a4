import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Card } from '../ui';
import { StarPicker } from './StarPicker';
import { useThreadActions } from './threadContext';

/** A rating is final, so the first tap opens a sheet where it can be corrected and explained. */
export function RatingPrompt({
  resolutionId,
  description,
}: {
  resolutionId: string;
  description: string;
}): ReactElement {
  const { showRating } = useThreadActions();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="muted" align="center">
        {description}
      </AppText>
      <AppText variant="cardTitle" weight="bold" align="center">
        How did we do?
      </AppText>
      <StarPicker value={0} onChange={(rating) => showRating({ resolutionId, rating })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    marginHorizontal: spacing.xxl,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
});
