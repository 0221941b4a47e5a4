import type { ReactElement } from 'react';

import { useRecordCard } from '../../../hooks/chat/useRecordCard';
import { useNow } from '../../../hooks/useNow';
import type { RecordCard } from '../../../types/api';
import type { ConversationId } from '../../../types/chat';
import { DetailRow, Overlay, RowGroup, SheetPanel } from '../../ui';
import { describeRecord, recordTypeStyles } from './recordDescription';
import { RecordSummary } from './RecordSummary';

interface RecordSheetProps {
  companyId: ConversationId;
  /** Undefined closes the sheet. */
  card: RecordCard | undefined;
  onClose: () => void;
}

function RecordPanel({
  companyId,
  card,
  onClose,
}: RecordSheetProps & { card: RecordCard }): ReactElement {
  const { details } = describeRecord(useRecordCard(companyId, card) ?? card, useNow(15_000));
  return (
    <SheetPanel title={recordTypeStyles[card.type].label} onClose={onClose}>
      <RecordSummary companyId={companyId} reference={card} storedCard={card} />
      <RowGroup>
        {Object.entries(details).map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
    </SheetPanel>
  );
}

/** The details of an attached record, for the desk. */
export function RecordSheet({ card, ...panelProps }: RecordSheetProps): ReactElement {
  return (
    <Overlay isVisible={card !== undefined}>
      {card && <RecordPanel {...panelProps} card={card} />}
    </Overlay>
  );
}
