import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRevokeIngestKey } from '../../hooks/company/useIngestKeys';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { IngestKey } from '../../types/api';
import { formatLocalDate } from '../../utils/dateFormat';
import { Card, IconButton, IconCircle, TitleBlock } from '../ui';

export function IngestKeyCard({
  ingestKey: { id, name, createdAt },
}: {
  ingestKey: IngestKey;
}): ReactElement {
  const revocation = useRevokeIngestKey();
  const runAction = useConfirmedAction();
  const createdDate = formatLocalDate(createdAt, useTimeZone());
  const isOnline = useIsOnline();

  const revokeKey = (): Promise<void> =>
    runAction({
      confirmation: {
        title: `Revoke ${name}?`,
        message:
          'Trackers and sensors that use this key stop reporting at once. This can’t be undone.',
        confirmLabel: 'Revoke',
        isDestructive: true,
      },
      sendRequest: () => revocation.mutateAsync(id),
      successMessage: 'Key revoked',
    });

  return (
    <Card style={styles.card}>
      <IconCircle icon="key" />
      <TitleBlock title={name} subtitle={`Created ${createdDate}`} />
      <IconButton
        icon="trash-outline"
        label={`Revoke ${name}`}
        isDisabled={!isOnline || revocation.isPending}
        onPress={() => void revokeKey()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
