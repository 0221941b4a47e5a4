import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { ComposerState } from '../../../hooks/chat/useComposer';
import { colors, radii, sizes, spacing, tones } from '../../../theme';
import { MAX_MESSAGE_LENGTH } from '../../../utils/chat/messageDraft';
import { formatCount } from '../../../utils/numberFormat';
import { AppText, AppTextInput, IconButton } from '../../ui';

const MAX_INPUT_HEIGHT = 132;

interface MessageInputProps {
  composer: ComposerState;
  placeholder: string;
  /** Before the field. */
  leading?: ReactNode;
  /** Inside the field, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The growing text field and its send button. */
export function MessageInput({
  composer,
  placeholder,
  leading,
  trailing,
  ref,
}: MessageInputProps): ReactElement {
  const { text, isPrivate } = composer.draft;
  const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;
  return (
    <>
      {excessLength > 0 && (
        <AppText role="alert" variant="caption" color="danger" align="center">
          Too long by {formatCount(excessLength, 'character')}. Shorten it, or send it in parts.
        </AppText>
      )}
      <View style={styles.row}>
        {leading}
        <View
          style={[styles.field, isPrivate && styles.noteField, !trailing && styles.textOnlyField]}
        >
          <AppTextInput
            ref={ref}
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={text}
            onChangeText={composer.changeText}
            style={styles.input}
          />
          {trailing}
        </View>
        <IconButton
          icon={isPrivate ? 'lock-closed' : 'arrow-up'}
          label={isPrivate ? 'Add note' : 'Send'}
          variant="primary"
          isDisabled={!composer.canSend}
          onPress={() => void composer.sendDraft()}
          style={isPrivate && composer.canSend && styles.noteButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.sheet,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
    backgroundColor: colors.field,
  },
  textOnlyField: { paddingRight: spacing.lg },
  noteField: {
    boxShadow: `inset 0 0 0 1px ${colors.noteBorder}`,
    backgroundColor: tones.amber.tint,
  },
  // Without a fixed height, a multiline input grows with its text on both platforms.
  input: {
    flex: 1,
    alignSelf: 'center',
    maxHeight: MAX_INPUT_HEIGHT,
    // The margin keeps scrolled text off the field's border.
    marginVertical: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  noteButton: { backgroundColor: tones.amber.text },
});
