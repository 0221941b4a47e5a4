import type { ReactElement } from 'react';

import { PASSWORD_HINT } from '../../utils/people/accountSchemas';
import { PasswordField, TextField } from '../ui';

// Autofill is off, because it would offer or overwrite the details of the phone's owner.

export function ContactFields(): ReactElement {
  return (
    <>
      <TextField
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="off"
        hint="Also works for signing in."
      />
    </>
  );
}

export function UsernameField(): ReactElement {
  return (
    <TextField
      name="username"
      label="User name"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

/** A password that is set for another person. */
export function AssignedPasswordField({ label = 'Password' }: { label?: string }): ReactElement {
  return (
    <PasswordField
      name="password"
      label={label}
      autoComplete="off"
      hint={`${PASSWORD_HINT} They can change it in Settings.`}
    />
  );
}
