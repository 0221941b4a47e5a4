import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import type { SubmitFailure } from './useFormField';

export const OFFLINE_REASON = 'You’re offline. Reconnect to continue.';

export interface SubmitButtonProps {
  submitLabel: string;
  isDestructive?: boolean;
  /** Disables the button and is shown under it. Being offline does so without it. */
  disabledReason?: string | null;
}

/** The form's button, under the server's message if the last attempt failed. */
export function SubmitButton({
  submitLabel,
  isDestructive,
  disabledReason,
}: SubmitButtonProps): ReactElement {
  const form = useFormikContext();
  const isOnline = useIsOnline();
  const failure = form.status as SubmitFailure | undefined;
  return (
    <>
      {failure?.message ? <Notice tone="red" message={failure.message} /> : null}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        disabledReason={isOnline ? disabledReason : OFFLINE_REASON}
        onPress={() => {
          Keyboard.dismiss();
          void form.submitForm();
        }}
      />
    </>
  );
}
