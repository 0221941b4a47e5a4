import type { ReactElement } from 'react';
import { object } from 'yup';

import { newPasswordSchema } from '../../utils/people/accountSchemas';
import { FormSheet } from '../ui';
import { AssignedPasswordField } from './AccountFields';

const validationSchema = object({ password: newPasswordSchema });

interface ResetPasswordSheetProps {
  isVisible: boolean;
  personName: string;
  onReset: (password: string) => Promise<void>;
  onClose: () => void;
}

export function ResetPasswordSheet({
  personName,
  onReset,
  ...sheetProps
}: ResetPasswordSheetProps): ReactElement {
  return (
    <FormSheet
      {...sheetProps}
      title="Reset password"
      subtitle={`This signs ${personName} out everywhere and unlocks the account.`}
      submitLabel="Reset password"
      successMessage={`Password reset. Give the new one to ${personName}.`}
      initialValues={{ password: '' }}
      validationSchema={validationSchema}
      onSubmit={({ password }) => onReset(password)}
    >
      <AssignedPasswordField label="New password" />
    </FormSheet>
  );
}
