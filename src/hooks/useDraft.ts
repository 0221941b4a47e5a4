import { useSyncExternalStore } from 'react';

import { useSession } from '../context/session';

export interface DraftState<Draft> {
  draft: Draft;
  setDraft: (draft: Draft) => void;
  /** Reads the stored value, which can be newer than `draft` after an `await`. */
  getDraft: () => Draft;
  clearDraft: () => void;
}

/** State that is stored for the account under `key`, and shared by every screen that uses `key`. */
export function useDraft<Draft>(key: string, emptyDraft: Draft): DraftState<Draft> {
  const { drafts } = useSession();
  return {
    draft: useSyncExternalStore(drafts.subscribe, () => drafts.get<Draft>(key)) ?? emptyDraft,
    setDraft: (draft) => drafts.set(key, draft),
    getDraft: () => drafts.get<Draft>(key) ?? emptyDraft,
    clearDraft: () => drafts.remove(key),
  };
}
