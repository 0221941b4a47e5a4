import type { ReactElement } from 'react';
import { View } from 'react-native';
import { number, object, string } from 'yup';

import { useRateResolution } from '../../hooks/chat/useConversation';
import { AppText, FormPanel, Overlay, TextField } from '../ui';
import { StarPicker } from './StarPicker';
import type { InitialRating } from './threadContext';

const SCORE_LABELS = ['Terrible', 'Bad', 'OK', 'Good', 'Great'];

const ratingSchema = object({
  rating: number().required(),
  comment: string().trim().max(1_000, 'Use at most 1,000 characters.'),
});

function RatingPanel({
  resolutionId,
  rating,
  onClose,
}: InitialRating & { onClose: () => void }): ReactElement {
  const { mutateAsync: rateResolution } = useRateResolution();
  return (
    <FormPanel
      title="How did we do?"
      initialValues={{ rating, comment: '' }}
      validationSchema={ratingSchema}
      onSubmit={(values) => rateResolution({ ...values, resolutionId })}
      submitLabel="Send rating"
      successMessage="Thank you for your rating"
      onClose={onClose}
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
    </FormPanel>
  );
}

interface RatingSheetProps {
  /** Undefined closes the sheet. */
  initialRating: InitialRating | undefined;
  onClose: () => void;
}

/** The thread owns it, because a row can be unmounted or recycled while the comment is typed. */
export function RatingSheet({ initialRating, onClose }: RatingSheetProps): ReactElement {
  return (
    <Overlay isVisible={initialRating !== undefined}>
      {initialRating && <RatingPanel {...initialRating} onClose={onClose} />}
    </Overlay>
  );
}
