import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useApiClient } from '../context/session';
import type { ApiClient } from '../services/api/apiClient';
import type { EventTopic } from '../types/api';
import { RequestError } from '../utils/requestError';

interface SaveRecordOptions<Entity, Fields> {
  /** The record that the form opened on. Without one, the form creates a record. */
  record: Entity | undefined;
  create: (client: ApiClient, fields: Fields & { id: string }) => Promise<Entity>;
  update: (client: ApiClient, id: string, changes: Partial<Fields>) => Promise<Entity>;
  topics: EventTopic[];
}

function pickChangedFields<Fields extends object>(record: object, fields: Fields): Partial<Fields> {
  const storedValues = new Map(Object.entries(record));
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== storedValues.get(name),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof RequestError && (error.status === null || error.status >= 500);
}

/**
 * Returns a form's save function. An edit sends only the changed fields, so that it keeps what
 * others changed meanwhile. A create keeps its id across retries, so that it is stored once.
 */
export function useSaveRecord<Entity extends { id: string }, Fields extends object>({
  record,
  create,
  update,
  topics,
}: SaveRecordOptions<Entity, Fields>): (fields: Fields) => Promise<Entity> {
  const client = useApiClient();
  const [initialRecord] = useState(record);
  const unconfirmedId = useRef<string>(undefined);

  async function createRecord(fields: Fields): Promise<Entity> {
    const isRetry = unconfirmedId.current !== undefined;
    const id = unconfirmedId.current ?? randomUUID();
    try {
      const created = await create(client, { ...fields, id });
      // A retry may return the record of the first attempt, without the edits made since.
      const saved = isRetry
        ? await update(client, id, pickChangedFields(created, fields))
        : created;
      unconfirmedId.current = undefined;
      return saved;
    } catch (error) {
      if (isOutcomeUnknown(error)) unconfirmedId.current = id;
      throw error;
    }
  }

  return useMutation({
    mutationFn: (fields: Fields) =>
      initialRecord
        ? update(client, initialRecord.id, pickChangedFields(initialRecord, fields))
        : createRecord(fields),
    meta: { topics },
  }).mutateAsync;
}
