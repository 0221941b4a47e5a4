import { createContext } from 'react';

import { useRequiredContext } from '../../context/useRequiredContext';
import type { RecordCard, ServiceMessage } from '../../types/api';
import type { ConversationId } from '../../types/chat';

export interface InitialRating {
  resolutionId: string;
  rating: number;
}

/** Stable for the life of a thread, so that it never re-renders a row. */
export interface ThreadActions {
  companyId: ConversationId;
  showMessage: (sequence: number) => void;
  showMenu: (message: ServiceMessage) => void;
  showPhoto: (message: ServiceMessage) => void;
  showRecord: (card: RecordCard) => void;
  showRating: (initialRating: InitialRating) => void;
}

export const ThreadContext = createContext<ThreadActions | null>(null);
ThreadContext.displayName = 'ThreadContext';

export function useThreadActions(): ThreadActions {
  return useRequiredContext(ThreadContext);
}
