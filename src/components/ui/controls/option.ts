import type { IconName } from '../display/Icon';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Disables the option and replaces its description. */
  disabledReason?: string | null;
}
