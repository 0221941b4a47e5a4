import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, type Tone } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { IconCircle } from '../display/IconCircle';
import { TitleBlock } from '../display/TitleBlock';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Disables the row and replaces its description. */
  disabledReason?: string | null;
  /** Sets the label like those of the form fields around it. */
  isFormField?: boolean;
}

export interface MenuRowProps extends RowProps {
  onPress: () => void;
  value?: string;
  isDestructive?: boolean;
  /** When defined, the row is announced as a radio button. */
  isSelected?: boolean;
  /** Replaces the chevron. `null` removes it. */
  trailing?: ReactNode;
}

export interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  /** For a group of rows that states one reason for all. */
  isDisabled?: boolean;
}

function RowContent({
  label,
  description,
  icon,
  tone,
  disabledReason,
  isFormField,
  isDestructive,
}: RowProps & { isDestructive?: boolean }): ReactElement {
  const enabledTone = isDestructive ? 'red' : tone;
  const enabledColor = isDestructive ? 'danger' : 'text';
  return (
    <>
      {icon && <IconCircle icon={icon} tone={disabledReason ? 'grey' : enabledTone} size={36} />}
      <TitleBlock
        title={label}
        subtitle={disabledReason ?? description}
        variant={isFormField ? 'label' : 'cardTitle'}
        weight={isFormField ? undefined : 'regular'}
        color={disabledReason ? 'muted' : enabledColor}
      />
    </>
  );
}

export function MenuRow({
  onPress,
  value,
  isSelected,
  trailing,
  ...content
}: MenuRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={Boolean(content.disabledReason)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {value ? (
        <AppText variant="bodySmall" color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined ? (
        <Icon name="chevron-forward" size={18} color={colors.faint} />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

/** The whole row is the switch, so that it is an easy target in gloves. */
export function SwitchRow({
  value,
  onChange,
  isDisabled: isGroupDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const isDisabled = isGroupDisabled || Boolean(content.disabledReason);
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      aria-checked={value}
      accessibilityHint={content.disabledReason ?? content.description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={value} isDisabled={isDisabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});
