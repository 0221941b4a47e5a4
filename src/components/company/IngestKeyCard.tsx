import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRevokeIngestKey } from '../../hooks/company/useIngestKeys';
import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { IngestKey } from '../../types/api';
import { formatCalendarDate } from '../../utils/dateFormat';
import { getErrorMessage } from '../../utils/requestError';
import { toCalendarDate } from '../../utils/timeZone';
import { Card, IconButton, IconCircle, TitleBlock, useConfirm, useSnackbar } from '../ui';

export function IngestKeyCard({
  ingestKey: { id, name, createdAt },
}: {
  ingestKey: IngestKey;
}): ReactElement {
  const revocation = useRevokeIngestKey();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const createdDate = toCalendarDate(createdAt, useTimeZone());

  async function revokeKey(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke ${name}?`,
      message:
        'Trackers and sensors that use this key stop reporting at once. This can’t be undone.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revocation.mutateAsync(id).then(
      () => snackbar.showSuccess('Key revoked'),
      (error: unknown) => snackbar.showError(getErrorMessage(error)),
    );
  }

  return (
    <Card style={styles.card}>
      <IconCircle icon="key" />
      <TitleBlock title={name} subtitle={`Created ${formatCalendarDate(createdDate)}`} />
      <IconButton
        icon="trash-outline"
        label={`Revoke ${name}`}
        isDisabled={revocation.isPending}
        onPress={() => void revokeKey()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
