import type { ReactElement } from 'react';

import { useDependencies } from '../../context/dependencies';
import type { CreatedIngestKey } from '../../types/api';
import { CopyableRow } from '../clipboard/CopyableRow';
import { Button, Notice, RowGroup, Sheet } from '../ui';

interface IngestKeySecretSheetProps {
  createdKey: CreatedIngestKey | null;
  onClose: () => void;
}

export function IngestKeySecretSheet({
  createdKey,
  onClose,
}: IngestKeySecretSheetProps): ReactElement {
  const { apiUrl } = useDependencies();
  const secret = createdKey?.ingestKey;
  return (
    <Sheet
      isVisible={createdKey !== null}
      title="Your new key"
      subtitle={createdKey?.name}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {secret ? (
        <>
          <Notice tone="amber" icon="eye-off" message="Copy it now. It won’t be shown again." />
          <RowGroup>
            <CopyableRow label="Key" text={secret} />
            <CopyableRow
              label="Address for Traccar Client"
              text={`${apiUrl}/ingest/osmand/${secret}`}
            />
            <CopyableRow label="Address for tank sensors" text={`${apiUrl}/ingest/tank-readings`} />
          </RowGroup>
        </>
      ) : (
        <Notice tone="red" message="This key can’t be shown again. Revoke it and create another." />
      )}
    </Sheet>
  );
}
