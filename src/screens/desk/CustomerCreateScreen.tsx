import type { ReactElement } from 'react';

import { NewAccountForm } from '../../components/desk/NewAccountForm';
import { useCreateAccount } from '../../hooks/desk/useDeskAccounts';

export function CustomerCreateScreen(): ReactElement {
  return (
    <NewAccountForm
      title="New customer"
      sectionTitle="First manager"
      description="They set up their company and add their people when they first sign in."
      submitLabel="Create manager"
      onSubmit={useCreateAccount('managers')}
    />
  );
}
