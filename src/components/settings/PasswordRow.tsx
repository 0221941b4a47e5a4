import { useState, type ReactElement } from 'react';
import { object, string } from 'yup';

import { useChangePassword } from '../../hooks/settings/useProfile';
import { newPasswordSchema, PASSWORD_HINT } from '../../utils/people/accountSchemas';
import { FormSheet, MenuRow, PasswordField } from '../ui';

const validationSchema = object({
  currentPassword: string().required('Enter your current password'),
  newPassword: newPasswordSchema,
});

export function PasswordRow(): ReactElement {
  const changePassword = useChangePassword();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <MenuRow icon="lock-closed" label="Change password" onPress={() => setIsEditing(true)} />
      <FormSheet
        isVisible={isEditing}
        title="Change password"
        subtitle="This signs you out on your other phones."
        submitLabel="Save password"
        successMessage="Password changed"
        initialValues={{ currentPassword: '', newPassword: '' }}
        validationSchema={validationSchema}
        onSubmit={changePassword}
        onClose={() => setIsEditing(false)}
      >
        <PasswordField name="currentPassword" label="Current password" />
        <PasswordField name="newPassword" label="New password" isNew hint={PASSWORD_HINT} />
      </FormSheet>
    </>
  );
}
