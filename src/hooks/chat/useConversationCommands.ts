import { useMutation } from '@tanstack/react-query';

import { useSnackbar } from '../../components/ui';
import { useSession } from '../../context/session';
import { updateConversation, type ConversationCommand } from '../../services/resources/chatApi';
import type { Conversation, User } from '../../types/api';
import { getErrorMessage } from '../../utils/requestError';
import { getConversationKey } from './useConversation';

interface ConversationCommands {
  isPending: boolean;
  claimConversation: () => void;
  assignConversation: (assignee: User | null) => void;
  resolveConversation: () => void;
  reopenConversation: () => void;
}

/** The desk's commands. Each confirms its result, or shows why it was refused. */
export function useConversationCommands(
  companyId: string,
  conversation: Conversation | undefined,
): ConversationCommands {
  const { client, queryClient } = useSession();
  const snackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: (command: ConversationCommand) => updateConversation(client, companyId, command),
    onSuccess: (updated) => queryClient.setQueryData(getConversationKey(companyId), updated),
    onError: (error) => snackbar.showError(getErrorMessage(error)),
    meta: { topics: ['chat'] },
  });
  const runCommand = (command: ConversationCommand, confirmation: string): void =>
    mutate(command, { onSuccess: () => snackbar.showSuccess(confirmation) });

  return {
    isPending,
    claimConversation: () => runCommand({ type: 'claim' }, 'This conversation is yours'),
    assignConversation: (assignee) =>
      runCommand(
        { type: 'assign', assigneeId: assignee?.id ?? null },
        assignee ? `Assigned to ${assignee.name}` : 'Left unassigned',
      ),
    resolveConversation: () =>
      runCommand(
        { type: 'resolve', seenSequence: conversation?.lastSequence ?? 0 },
        'Conversation resolved',
      ),
    reopenConversation: () => runCommand({ type: 'reopen' }, 'Conversation reopened'),
  };
}
