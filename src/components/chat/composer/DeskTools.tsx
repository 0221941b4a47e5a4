import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ComposerState } from '../../../hooks/chat/useComposer';
import { useAllSavedReplies } from '../../../hooks/desk/useSavedReplies';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import {
  findSavedReplies,
  insertSavedReply,
  setDraftPrivacy,
} from '../../../utils/chat/messageDraft';
import { AppText, Button, FilterChip, Touchable } from '../../ui';

interface DeskToolsProps {
  composer: ComposerState;
  focusInput: () => void;
}

/** The `/shortcut` suggestions, and the choice between a reply and a note. */
export function DeskTools({
  composer: { draft, setDraft },
  focusInput,
}: DeskToolsProps): ReactElement {
  const { data: savedReplies = [] } = useAllSavedReplies();
  const suggestions = findSavedReplies(draft.text, savedReplies);
  const replaceText = (text: string): void => {
    setDraft({ ...draft, text });
    focusInput();
  };
  return (
    <>
      {suggestions.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="always" style={styles.popup}>
          {suggestions.map((reply) => (
            <Touchable
              key={reply.id}
              onPress={() => replaceText(insertSavedReply(draft.text, reply))}
              style={styles.suggestion}
            >
              <AppText variant="label" color="primary">
                /{reply.shortcut}
              </AppText>
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {reply.text}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
      <View style={styles.tools}>
        <View role="radiogroup" aria-label="Message type" style={styles.modes}>
          <FilterChip
            label="Reply"
            isSelected={!draft.isPrivate}
            onPress={() => setDraft(setDraftPrivacy(draft, false))}
          />
          <FilterChip
            label="Note"
            tone={draft.isPrivate ? 'amber' : undefined}
            isSelected={draft.isPrivate}
            onPress={() => setDraft(setDraftPrivacy(draft, true))}
          />
        </View>
        {savedReplies.length > 0 && suggestions.length === 0 && (
          <Button
            icon="flash-outline"
            label="Saved replies"
            variant="text"
            size="small"
            tone="grey"
            onPress={() => replaceText(`${draft.text.trimEnd()} /`.trimStart())}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  popup: {
    flexGrow: 0,
    maxHeight: 132,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  suggestion: { minHeight: sizes.touchTarget, paddingHorizontal: 14, paddingVertical: 6 },
  tools: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: -spacing.xs },
  modes: { flexDirection: 'row', gap: spacing.sm },
});
