import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, fonts } from '../../theme';
import { createExcerpt, splitMatches } from '../../utils/chat/textMatches';
import { AppText } from '../ui';

interface HighlightedTextProps extends ComponentProps<typeof AppText> {
  text: string;
  term: string;
  /** Begins shortly before the first match, on one paragraph. */
  isExcerpt?: boolean;
}

export function HighlightedText({
  text,
  term,
  isExcerpt,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const parts = isExcerpt
    ? createExcerpt(splitMatches(text.replaceAll('\n', ' '), term))
    : splitMatches(text, term);
  return (
    <AppText {...textProps}>
      {parts.map((part, index) =>
        part.isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { color: colors.text, fontFamily: fonts.semibold, backgroundColor: colors.highlight },
});
