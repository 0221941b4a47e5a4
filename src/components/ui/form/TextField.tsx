import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../../theme';
import { AppTextInput, type AppTextInputProps } from '../controls/AppTextInput';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { InputFrame, inputBoxStyles, type FrameProps } from './InputFrame';
import { useFormField, type FieldProps } from './useFormField';

interface TextBoxProps
  extends
    FrameProps,
    Omit<AppTextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> {
  onChange: (text: string) => void;
  onBlur?: () => void;
  icon?: IconName;
  /** A unit, such as "m³". */
  suffix?: string;
  trailing?: ReactNode;
  /** Makes the input read-only and replaces the hint. */
  disabledReason?: string | null;
}

type TextFieldProps = FieldProps<TextBoxProps, string>;

export function TextBox({
  label,
  hint,
  error,
  onChange,
  onBlur,
  icon,
  suffix,
  trailing,
  disabledReason,
  ...inputProps
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame label={label} hint={disabledReason ?? hint} error={error}>
      <View
        style={[
          inputBoxStyles.box,
          isFocused && inputBoxStyles.focused,
          Boolean(error) && inputBoxStyles.invalid,
          Boolean(disabledReason) && inputBoxStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color={colors.muted} />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? suffix}
          readOnly={Boolean(disabledReason)}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <AppText variant="input" color="muted">
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </View>
    </InputFrame>
  );
}

export function TextField({ name, onChange, ...boxProps }: TextFieldProps): ReactElement {
  return <TextBox {...boxProps} {...useFormField(name, onChange)} />;
}

/** Holds the typed text. Validate it with `createNumberSchema`, which casts it to a number. */
export function NumberField({
  isInteger,
  ...fieldProps
}: TextFieldProps & { isInteger?: boolean }): ReactElement {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      maxLength={16}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField({
  isNew,
  ...fieldProps
}: TextFieldProps & { isNew?: boolean }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          variant="muted"
          onPress={() => setIsRevealed(!isRevealed)}
          style={inputBoxStyles.trailingButton}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.control - 2 },
  multiline: { minHeight: 104, maxHeight: 200, paddingVertical: 14, textAlignVertical: 'top' },
});
