import type { ReactElement } from 'react';

import { NewAccountForm } from '../../components/desk/NewAccountForm';
import { useCreateAccount } from '../../hooks/desk/useDeskAccounts';

export function DeskAccountCreateScreen(): ReactElement {
  return (
    <NewAccountForm
      title="New desk account"
      sectionTitle="Colleague"
      description="They can read every conversation, confirm top-ups and reset managers’ passwords."
      submitLabel="Create account"
      onSubmit={useCreateAccount('accounts')}
    />
  );
}
