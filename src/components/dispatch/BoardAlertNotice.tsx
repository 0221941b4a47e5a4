import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Board } from '../../types/api';
import { listBoardAlerts } from '../../utils/dispatch/boardAlerts';
import { Notice } from '../ui';

interface BoardAlertNoticeProps {
  board: Board;
  onShowVehicle: (vehicleId: string) => void;
}

/** The most pressing alert, since the card that it concerns is usually scrolled out of view. */
export function BoardAlertNotice({
  board,
  onShowVehicle,
}: BoardAlertNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const [alert, ...otherAlerts] = listBoardAlerts(board);
  if (!alert) return null;
  const { subject } = alert;
  return (
    <Notice
      isFullWidth
      tone={alert.tone}
      message={
        otherAlerts.length > 0 ? `${alert.message} (+${otherAlerts.length} more)` : alert.message
      }
      action={
        'tripId' in subject
          ? { label: 'Review', onPress: () => navigation.navigate('TripDetail', subject) }
          : { label: 'Show', onPress: () => onShowVehicle(subject.vehicleId) }
      }
    />
  );
}
