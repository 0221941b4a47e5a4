import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { InputFrame, inputBoxStyles, type FrameProps } from './InputFrame';

export interface ChoiceProps extends FrameProps {
  placeholder?: string;
  /** Disables the input and replaces the hint. */
  disabledReason?: string | null;
}

interface ValueDisplayProps extends ChoiceProps {
  text: string | null | undefined;
  icon?: IconName;
}

const DEFAULT_PLACEHOLDER = 'Choose';

export function ValueDisplay({
  text,
  placeholder = DEFAULT_PLACEHOLDER,
  icon = 'chevron-down',
  error,
  disabledReason,
}: ValueDisplayProps): ReactElement {
  return (
    <View
      style={[
        inputBoxStyles.box,
        Boolean(error) && inputBoxStyles.invalid,
        Boolean(disabledReason) && inputBoxStyles.disabled,
      ]}
    >
      <AppText
        variant="input"
        color={text && !disabledReason ? 'text' : 'muted'}
        numberOfLines={2}
        style={styles.text}
      >
        {text || placeholder}
      </AppText>
      <Icon name={disabledReason ? 'lock-closed-outline' : icon} size={18} color={colors.muted} />
    </View>
  );
}

/** A button that looks like a field, for a value that is chosen in a sheet or on another screen. */
export function ValueBox({
  onPress,
  ...displayProps
}: ValueDisplayProps & { onPress: () => void }): ReactElement {
  const {
    label,
    hint,
    error,
    text,
    placeholder = DEFAULT_PLACEHOLDER,
    disabledReason,
  } = displayProps;
  return (
    <InputFrame label={label} hint={disabledReason ?? hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        accessibilityHint={error}
        disabled={Boolean(disabledReason)}
        onPress={() => onPress()}
      >
        <ValueDisplay {...displayProps} />
      </Touchable>
    </InputFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, marginVertical: spacing.sm } });
