import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { number, object, string } from 'yup';

import { useRateResolution } from '../../hooks/chat/useConversation';
import { colors, sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/numberFormat';
import { RATING_SCORES } from '../desk/RatingStars';
import { AppText, Card, FormSheet, Icon, TextField, Touchable } from '../ui';

const SCORE_LABELS = ['Terrible', 'Bad', 'OK', 'Good', 'Great'];

const ratingSchema = object({
  rating: number().required(),
  comment: string().trim().max(1_000, 'Use at most 1,000 characters.'),
});

function StarPicker({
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

/** A rating is final, so the first tap opens a sheet where it can be corrected and explained. */
export function RatingPrompt({
  resolutionId,
  description,
}: {
  resolutionId: string;
  description: string;
}): ReactElement {
  const [rating, setRating] = useState(0);
  const { mutateAsync: rateResolution } = useRateResolution();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="muted" align="center">
        {description}
      </AppText>
      <AppText variant="cardTitle" weight="bold" align="center">
        How did we do?
      </AppText>
      <StarPicker value={rating} onChange={setRating} />
      <FormSheet
        isVisible={rating > 0}
        title="How did we do?"
        initialValues={{ rating, comment: '' }}
        validationSchema={ratingSchema}
        onSubmit={(values) => rateResolution({ ...values, resolutionId })}
        submitLabel="Send rating"
        successMessage="Thank you for your rating"
        onClose={() => setRating(0)}
      >
        {({ values, setFieldValue }) => (
          <>
            <View>
              <StarPicker
                value={values.rating}
                onChange={(score) => void setFieldValue('rating', score)}
              />
              <AppText variant="label" color="muted" align="center">
                {SCORE_LABELS[values.rating - 1]}
              </AppText>
            </View>
            <TextField name="comment" label="Comment (optional)" multiline />
          </>
        )}
      </FormSheet>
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
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
