import type { ReactElement, ReactNode } from 'react';

import type { User } from '../../types/api';
import { AppText } from '../ui';
import type { AccountSelection } from './AccountSheets';
import { DeskListCard } from './DeskListCard';

interface AccountCardProps {
  user: User;
  pills?: ReactNode;
  /** Opens the screen's `AccountSheets`. */
  onSelect: (selection: AccountSelection) => void;
}

/** A manager or a colleague. */
export function AccountCard({ user, pills, onSelect }: AccountCardProps): ReactElement {
  const { name, username, phone } = user;
  return (
    <DeskListCard
      name={name}
      pills={pills}
      hasMenu
      onPress={() => onSelect({ user, openSheet: 'actions' })}
    >
      <AppText variant="bodySmall" color="muted" numberOfLines={2}>
        {phone ? `${username}\n${phone}` : username}
      </AppText>
    </DeskListCard>
  );
}
