import { useState, type ReactElement } from 'react';
import { object, string } from 'yup';

import { IngestKeyCard } from '../../components/company/IngestKeyCard';
import { IngestKeySecretSheet } from '../../components/company/IngestKeySecretSheet';
import { FormSheet, ListScaffold, TextField } from '../../components/ui';
import { useCreateIngestKey, useIngestKeys } from '../../hooks/company/useIngestKeys';
import type { CreatedIngestKey, IngestKey } from '../../types/api';

const validationSchema = object({ name: string().trim().required('Enter a name for the key') });

export function IngestKeysScreen(): ReactElement {
  const createKey = useCreateIngestKey();
  const [isCreating, setIsCreating] = useState(false);
  const [createdKey, setCreatedKey] = useState<CreatedIngestKey | null>(null);
  return (
    <ListScaffold<IngestKey>
      title="Ingest keys"
      subtitle="For trackers and tank sensors"
      query={useIngestKeys()}
      getItemKey={({ id }) => id}
      renderItem={(ingestKey) => <IngestKeyCard ingestKey={ingestKey} />}
      empty={{
        icon: 'key-outline',
        title: 'No keys yet',
        hint: 'Trackers and tank sensors need a key to report.',
      }}
      addAction={{ label: 'New key', onPress: () => setIsCreating(true) }}
    >
      <FormSheet
        isVisible={isCreating}
        title="New key"
        submitLabel="Create key"
        initialValues={{ name: '' }}
        validationSchema={validationSchema}
        onSubmit={({ name }) => createKey(name)}
        onSuccess={(key) => setCreatedKey(key)}
        onClose={() => setIsCreating(false)}
      >
        <TextField
          name="name"
          label="Key name"
          autoFocus
          hint="Name it after what will use it, such as Truck trackers."
        />
      </FormSheet>
      <IngestKeySecretSheet createdKey={createdKey} onClose={() => setCreatedKey(null)} />
    </ListScaffold>
  );
}
