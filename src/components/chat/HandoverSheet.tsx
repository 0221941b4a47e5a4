import type { ReactElement } from 'react';

import { useAccount } from '../../context/session';
import { useAllDeskAccounts } from '../../hooks/desk/useDeskAccounts';
import type { User } from '../../types/api';
import { OptionSheet } from '../ui';

const UNASSIGNED = '';

interface HandoverSheetProps {
  isVisible: boolean;
  assigneeId: string | undefined;
  /** Null leaves the conversation unassigned. */
  onSelect: (assignee: User | null) => void;
  onClose: () => void;
}

export function HandoverSheet({
  isVisible,
  assigneeId = UNASSIGNED,
  onSelect,
  onClose,
}: HandoverSheetProps): ReactElement {
  const { user } = useAccount();
  const { data: accounts = [user] } = useAllDeskAccounts();
  const accountOptions = accounts
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ value: id, label: id === user.id ? `${name} (you)` : name }));
  return (
    <OptionSheet
      isVisible={isVisible}
      title="Hand over"
      options={[
        ...accountOptions,
        { value: UNASSIGNED, label: 'No one', description: 'Back to Unassigned in the inbox' },
      ]}
      value={assigneeId}
      onSelect={(id) => onSelect(accounts.find((account) => account.id === id) ?? null)}
      onClose={onClose}
    />
  );
}
