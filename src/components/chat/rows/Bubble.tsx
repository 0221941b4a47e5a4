import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../../../theme';
import type { Quote } from '../../../types/chat';
import { AppText, Icon, Touchable } from '../../ui';
import { QuoteBlock } from '../QuoteBlock';
import { useThreadActions } from '../threadContext';
import { LinkedText } from './LinkedText';

const appearances = {
  incoming: { backgroundColor: colors.surface, borderColor: colors.border },
  outgoing: { backgroundColor: colors.primary, borderColor: colors.primary },
  note: { backgroundColor: tones.amber.tint, borderColor: colors.noteBorder },
  failed: { backgroundColor: colors.surface, borderColor: colors.danger },
};

const deliveryIcons = {
  Sending: 'time-outline',
  Sent: 'checkmark',
  Read: 'checkmark-done',
} as const;

interface BubbleProps {
  isOutgoing: boolean;
  isPrivate: boolean;
  isFailed?: boolean;
  hasTail: boolean;
  author?: { label: string; tone: Tone };
  quote?: Quote;
  /** A record card, which gives the bubble its full width. */
  card?: ReactNode;
  photo?: ReactNode;
  text: string;
  time: string;
  delivery?: keyof typeof deliveryIcons;
  onLongPress?: () => void;
}

function getAppearance({ isFailed, isPrivate, isOutgoing }: BubbleProps): keyof typeof appearances {
  if (isFailed) return 'failed';
  if (isPrivate) return 'note';
  return isOutgoing ? 'outgoing' : 'incoming';
}

export function Bubble(props: BubbleProps): ReactElement {
  const {
    isOutgoing,
    isPrivate,
    hasTail,
    author,
    quote,
    card,
    photo,
    text,
    time,
    delivery,
    onLongPress,
  } = props;
  const { showMessage } = useThreadActions();
  const appearance = getAppearance(props);
  const isInverse = appearance === 'outgoing';
  const detailColor = isInverse ? 'onPrimary' : 'muted';

  return (
    // Not one accessible element: that would hide its links and cards from a screen reader.
    <Pressable
      testID="message"
      accessible={false}
      delayLongPress={350}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        appearances[appearance],
        hasTail && (isOutgoing ? styles.outgoingTail : styles.incomingTail),
        Boolean(photo) && styles.withPhoto,
        Boolean(card) && styles.withCard,
      ]}
    >
      {isPrivate ? (
        <View style={[styles.line, styles.heading]}>
          <Icon name="lock-closed" size={12} color={tones.amber.text} />
          <AppText variant="small" weight="semibold" tone="amber" style={styles.shrink}>
            {author ? `${author.label}’s note` : 'Note'} · only the desk sees this
          </AppText>
        </View>
      ) : (
        author && (
          <AppText
            variant="small"
            weight="semibold"
            color="onPrimary"
            tone={isInverse ? undefined : author.tone}
            numberOfLines={1}
            style={styles.heading}
          >
            {author.label}
          </AppText>
        )
      )}
      {quote && (
        <Touchable
          aria-label={`Go to the quoted message: ${quote.summary}`}
          onPress={() => showMessage(quote.sequence)}
          onLongPress={onLongPress}
          style={styles.attachment}
        >
          <QuoteBlock quote={quote} />
        </Touchable>
      )}
      {card ? <View style={styles.attachment}>{card}</View> : null}
      {photo}
      {text !== '' && (
        <LinkedText
          text={text}
          isInverse={isInverse}
          onLongPress={onLongPress}
          style={styles.text}
        />
      )}
      <View
        accessible
        role="group"
        aria-label={delivery ? `${time}, ${delivery}` : time}
        accessibilityActions={onLongPress && [{ name: 'longpress', label: 'Message actions' }]}
        onAccessibilityAction={onLongPress}
        style={[styles.line, styles.footer]}
      >
        <AppText variant="small" color={detailColor}>
          {delivery === 'Read' ? `${time} · Read` : time}
        </AppText>
        {delivery && <Icon name={deliveryIcons[delivery]} size={14} color={colors[detailColor]} />}
      </View>
    </Pressable>
  );
}

const TAIL_RADIUS = 5;

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: '80%',
    minWidth: 88,
    padding: 3,
    borderRadius: radii.card + 2,
    borderWidth: 1,
  },
  withPhoto: { width: 250 },
  withCard: { width: 290 },
  outgoingTail: { borderBottomRightRadius: TAIL_RADIUS },
  incomingTail: { borderBottomLeftRadius: TAIL_RADIUS },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
  heading: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.xxs },
  attachment: { marginHorizontal: spacing.xs, marginTop: spacing.xs },
  text: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  footer: { alignSelf: 'flex-end', paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
