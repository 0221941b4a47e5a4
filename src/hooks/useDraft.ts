import { useCallback, useState } from 'react';

import { useSession } from '../context/session';

interface DraftState<Draft> {
  draft: Draft;
  setDraft: (draft: Draft) => void;
  clearDraft: () => void;
}

/** State that is stored for the account under `key`. `key` must not change while mounted. */
export function useDraft<Draft>(key: string, emptyDraft: Draft): DraftState<Draft> {
  const { drafts } = useSession();
  const [storedDraft, setStoredDraft] = useState(() => drafts.get<Draft>(key));

  const setDraft = useCallback(
    (draft: Draft) => {
      drafts.set(key, draft);
      setStoredDraft(draft);
    },
    [drafts, key],
  );
  const clearDraft = useCallback(() => {
    drafts.remove(key);
    setStoredDraft(undefined);
  }, [drafts, key]);

  return { draft: storedDraft ?? emptyDraft, setDraft, clearDraft };
}
