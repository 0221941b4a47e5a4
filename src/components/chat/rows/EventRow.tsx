import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../context/session';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { spacing } from '../../../theme';
import type { ServiceMessage } from '../../../types/api';
import { describeEvent } from '../../../utils/chat/eventDescription';
import { formatTime } from '../../../utils/dateFormat';
import { RatingStars } from '../../desk/RatingStars';
import { AppText } from '../../ui';
import { RatingPrompt } from '../RatingPrompt';

interface EventRowProps {
  entry: ServiceMessage;
  awaitsRating: boolean;
}

export const EventRow = memo(function EventRow({
  entry,
  awaitsRating,
}: EventRowProps): ReactElement {
  const { user } = useAccount();
  const timeZone = useTimeZone();
  const description = describeEvent(entry, user.id);
  if (awaitsRating && user.role !== 'desk') {
    return <RatingPrompt resolutionId={entry.id} description={description} />;
  }
  return (
    <View style={styles.row}>
      <AppText variant="small" color="muted" align="center">
        {description} · {formatTime(entry.at, timeZone)}
      </AppText>
      {entry.rating !== null && <RatingStars rating={entry.rating} size={18} />}
      {entry.text !== '' && (
        <AppText variant="bodySmall" align="center">
          “{entry.text}”
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
});
