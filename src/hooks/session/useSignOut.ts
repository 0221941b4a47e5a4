import { useState } from 'react';

import { useConfirm, type ConfirmOptions } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import type { Outbox } from '../../services/outbox/outbox';
import { formatCount } from '../../utils/numberFormat';

/** "2 messages, 1 trip update", or an empty string when everything has been sent. */
function describeUnsentEntries(outbox: Outbox): string {
  const counts = new Map<string, number>();
  for (const entry of outbox.entries.get()) {
    const displayName = outbox.findKind(entry.kind)?.displayName ?? 'update';
    counts.set(displayName, (counts.get(displayName) ?? 0) + 1);
  }
  return [...counts].map(([displayName, count]) => formatCount(count, displayName)).join(', ');
}

function getConfirmOptions(unsentDescription: string): ConfirmOptions {
  if (unsentDescription === '') {
    return {
      title: 'Sign out?',
      message: 'Drafts and offline data will be removed from this phone.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Sign out without sending?',
    message: `Not sent yet: ${unsentDescription}. Signing out deletes anything unsent for good.`,
    confirmLabel: 'Sign out',
    isDestructive: true,
  };
}

/** `signOut` asks for confirmation first, and names what has not been sent. */
export function useSignOut(): { signOut: () => Promise<void>; isSigningOut: boolean } {
  const { sessionManager } = useServices();
  const { outbox } = useSession();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function signOut(): Promise<void> {
    if (!(await confirm(getConfirmOptions(describeUnsentEntries(outbox))))) return;
    setIsSigningOut(true);
    await sessionManager.signOut();
  }

  return { signOut, isSigningOut };
}
