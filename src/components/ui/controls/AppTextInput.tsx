import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, maxFontScale, typography } from '../../../theme';

export interface AppTextInputProps extends TextInputProps {
  value: string;
  ref?: Ref<TextInput>;
}

/**
 * An unframed text input in the app's type. It keeps typed text in local state, because inside a
 * sheet `value` arrives through a portal one commit late, which would reset the native caret.
 */
export function AppTextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={maxFontScale}
      cursorColor={colors.primary}
      {...inputProps}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText?.(nextText);
      }}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
