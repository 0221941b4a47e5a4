import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/session';
import { colors, radii, spacing } from '../../theme';
import type { Quote } from '../../types/chat';
import { describeAuthor } from '../../utils/desk/inboxFormat';
import { AppText } from '../ui';

export function QuoteBlock({ quote }: { quote: Quote }): ReactElement {
  const { user } = useAccount();
  return (
    <View style={styles.quote}>
      <View style={styles.bar} />
      <View style={styles.text}>
        <AppText variant="caption" weight="semibold" color="muted" numberOfLines={1}>
          {describeAuthor(quote, user.id)}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {quote.summary}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  bar: { width: 3, backgroundColor: colors.accent },
  text: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
