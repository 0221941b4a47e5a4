import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../theme';
import { Icon } from '../display/Icon';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';

export interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** Also the accessible name, such as "Search tasks". */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color={colors.muted} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
