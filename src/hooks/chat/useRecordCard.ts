import { useApiClient } from '../../context/session';
import { fetchRecordCard } from '../../services/resources/chatApi';
import type { EventTopic, RecordCard, ReferenceType } from '../../types/api';
import type { ConversationId, RecordReference } from '../../types/chat';
import { POLL_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';

const STALE_TIME_MS = 5_000;

const sourceTopics: Record<ReferenceType, EventTopic[]> = {
  vehicle: ['vehicles', 'trips'],
  task: ['tasks', 'trips'],
  tank: ['tanks'],
  topup: ['topups'],
};

/** The record's current card, once fetched. It is polled, since the desk gets few of these events. */
export function useRecordCard(
  companyId: ConversationId,
  reference: RecordReference,
): RecordCard | undefined {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['chat', 'record', reference.type, reference.id],
    queryFn: () => fetchRecordCard(client, companyId, reference),
    staleTime: STALE_TIME_MS,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: sourceTopics[reference.type] },
  }).data;
}
