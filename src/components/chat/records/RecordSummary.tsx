import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordCard } from '../../../hooks/chat/useRecordCard';
import { useNow } from '../../../hooks/useNow';
import { colors, radii, spacing } from '../../../theme';
import type { RecordCard } from '../../../types/api';
import type { ConversationId, RecordReference } from '../../../types/chat';
import { AppText, IconCircle, StatusPill } from '../../ui';
import { describeRecord, recordTypeStyles } from './recordDescription';

interface RecordSummaryProps {
  companyId: ConversationId;
  reference: RecordReference;
  /** Shown until the current card arrives. */
  storedCard?: RecordCard;
}

/** A record with its live status. */
export function RecordSummary({
  companyId,
  reference,
  storedCard,
}: RecordSummaryProps): ReactElement {
  const card = useRecordCard(companyId, reference) ?? storedCard;
  const now = useNow(15_000);
  const { label: typeLabel, icon } = recordTypeStyles[reference.type];
  const {
    title = reference.title ?? typeLabel,
    subtitle = 'Attached',
    status,
  } = card ? describeRecord(card, now) : {};
  return (
    <View style={styles.card}>
      <IconCircle icon={icon} tone={status?.tone ?? 'grey'} size={36} />
      <View style={styles.text}>
        {/* A long status wraps under the title, so that neither is cut. */}
        <View style={styles.titleRow}>
          <AppText weight="bold" numberOfLines={1}>
            {title}
          </AppText>
          {status && <StatusPill label={status.label} tone={status.tone} />}
        </View>
        <AppText variant="small" color="muted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
