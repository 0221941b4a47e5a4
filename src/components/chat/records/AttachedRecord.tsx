import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useRecordCard } from '../../../hooks/chat/useRecordCard';
import { useNow } from '../../../hooks/useNow';
import type { RecordCard } from '../../../types/api';
import { DetailRow, RowGroup, Sheet, Touchable } from '../../ui';
import { useThreadActions } from '../threadContext';
import { describeRecord, recordTypeStyles } from './recordDescription';
import { RecordSummary } from './RecordSummary';

function RecordDetails({ companyId, card }: { companyId: string; card: RecordCard }): ReactElement {
  const { details } = describeRecord(useRecordCard(companyId, card) ?? card, useNow(15_000));
  return (
    <>
      <RecordSummary companyId={companyId} reference={card} storedCard={card} />
      <RowGroup>
        {Object.entries(details).map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
    </>
  );
}

/** A tap opens the record. The desk, which may see only the card, gets its details in a sheet. */
export function AttachedRecord({
  card,
  onLongPress,
}: {
  card: RecordCard;
  onLongPress: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { companyId } = useThreadActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openRecord = (): void => {
    if (card.type === 'topup') navigation.navigate('TopUpDetail', { orderId: card.id });
    else if (companyId !== undefined) setIsSheetOpen(true);
    else if (card.type === 'vehicle') navigation.navigate('VehicleDetail', { vehicleId: card.id });
    else if (card.type === 'task') navigation.navigate('TaskDetail', { taskId: card.id });
    else navigation.navigate('TankDetail', { tankId: card.id });
  };

  return (
    <>
      <Touchable onPress={openRecord} onLongPress={onLongPress}>
        <RecordSummary companyId={companyId} reference={card} storedCard={card} />
      </Touchable>
      {companyId !== undefined && (
        <Sheet
          isVisible={isSheetOpen}
          title={recordTypeStyles[card.type].label}
          onClose={() => setIsSheetOpen(false)}
        >
          <RecordDetails companyId={companyId} card={card} />
        </Sheet>
      )}
    </>
  );
}
