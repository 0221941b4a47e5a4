import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  createSavedReply,
  deleteSavedReply,
  fetchAllSavedReplies,
  updateSavedReply,
} from '../../services/resources/deskApi';
import type { NewSavedReplyInput, SavedReply } from '../../types/api';
import { useSaveRecord } from '../useSaveRecord';
import { useScreenQuery } from '../useScreenQuery';

export function useAllSavedReplies(): UseQueryResult<SavedReply[]> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['desk', 'savedReplies'],
    queryFn: () => fetchAllSavedReplies(client),
    meta: { topics: ['desk'] },
  });
}

export function useSaveSavedReply(
  reply: SavedReply | undefined,
): (fields: NewSavedReplyInput) => Promise<SavedReply> {
  return useSaveRecord<SavedReply, NewSavedReplyInput>({
    record: reply,
    create: createSavedReply,
    update: updateSavedReply,
    topics: ['desk'],
  });
}

export function useDeleteSavedReply(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (id) => deleteSavedReply(client, id),
    meta: { topics: ['desk'] },
  });
}
