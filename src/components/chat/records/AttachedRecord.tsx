import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RecordCard } from '../../../types/api';
import { Touchable } from '../../ui';
import { useThreadActions } from '../threadContext';
import { RecordSummary } from './RecordSummary';

/** A tap opens the record. The desk, which may see only the card, gets its details in a sheet. */
export function AttachedRecord({
  card,
  onLongPress,
}: {
  card: RecordCard;
  onLongPress: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { companyId, showRecord } = useThreadActions();

  const openRecord = (): void => {
    if (card.type === 'topup') navigation.navigate('TopUpDetail', { orderId: card.id });
    else if (companyId !== undefined) showRecord(card);
    else if (card.type === 'vehicle') navigation.navigate('VehicleDetail', { vehicleId: card.id });
    else if (card.type === 'task') navigation.navigate('TaskDetail', { taskId: card.id });
    else navigation.navigate('TankDetail', { tankId: card.id });
  };

  return (
    <Touchable onPress={openRecord} onLongPress={onLongPress}>
      <RecordSummary companyId={companyId} reference={card} storedCard={card} />
    </Touchable>
  );
}
