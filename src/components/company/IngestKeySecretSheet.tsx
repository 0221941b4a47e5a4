import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/dependencies';
import { useCopyText } from '../../hooks/useCopyText';
import { spacing } from '../../theme';
import type { CreatedIngestKey } from '../../types/api';
import { AppText, Button, Card, IconButton, Notice, Sheet } from '../ui';

function CopyableValue({ label, value }: { label: string; value: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <Card isFlat style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="bodySmall" selectable>
          {value}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        label={`Copy ${label}`}
        onPress={() => void copyText(label, value)}
      />
    </Card>
  );
}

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
          <CopyableValue label="Key" value={secret} />
          <CopyableValue
            label="Address for Traccar Client"
            value={`${apiUrl}/ingest/osmand/${secret}`}
          />
        </>
      ) : (
        <Notice tone="red" message="This key can’t be shown again. Revoke it and create another." />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
