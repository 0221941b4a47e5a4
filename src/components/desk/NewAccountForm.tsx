import type { ReactElement } from 'react';

import type { NewAccountInput, User } from '../../types/api';
import { newAccountSchema } from '../../utils/people/accountSchemas';
import { AssignedPasswordField, ContactFields, UsernameField } from '../people/AccountFields';
import { FormScaffold, FormSection } from '../ui';

interface NewAccountFormProps {
  title: string;
  sectionTitle: string;
  description: string;
  submitLabel: string;
  onSubmit: (account: NewAccountInput) => Promise<User>;
}

export function NewAccountForm({
  sectionTitle,
  description,
  onSubmit,
  ...formProps
}: NewAccountFormProps): ReactElement {
  return (
    <FormScaffold
      {...formProps}
      initialValues={{ name: '', phone: '', username: '', password: '' }}
      validationSchema={newAccountSchema}
      onSubmit={(account) => onSubmit(account)}
      successMessage={({ name, username }: User) => `${name} can now sign in as ${username}`}
    >
      <FormSection title={sectionTitle} description={description}>
        <ContactFields />
      </FormSection>
      <FormSection
        title="Sign-in"
        description="Pass these on yourself. Drumway sends no invitation."
      >
        <UsernameField />
        <AssignedPasswordField />
      </FormSection>
    </FormScaffold>
  );
}
