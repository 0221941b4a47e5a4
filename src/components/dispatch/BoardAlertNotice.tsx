import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Board } from '../../types/api';
import { listBoardAlerts, type BoardAlert } from '../../utils/dispatch/boardAlerts';
import { preventLineBreaks } from '../../utils/textFormat';
import { MenuRow, Notice, Sheet } from '../ui';

interface BoardAlertNoticeProps {
  board: Board;
  onShowVehicle: (vehicleId: string) => void;
}

function describeAlert({ plate, problem }: BoardAlert): string {
  return `${plate}: ${problem}`;
}

/** The most pressing alert, since the card that it concerns is usually scrolled out of view. */
export function BoardAlertNotice({ board, onShowVehicle }: BoardAlertNoticeProps): ReactElement {
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const alerts = listBoardAlerts(board);
  const [firstAlert, ...otherAlerts] = alerts;

  const openSubject = ({ subject }: BoardAlert): void => {
    setIsListOpen(false);
    if ('tripId' in subject) navigation.navigate('TripDetail', subject);
    else onShowVehicle(subject.vehicleId);
  };

  return (
    <>
      {firstAlert && otherAlerts.length === 0 && (
        <Notice
          isFullWidth
          tone={firstAlert.tone}
          message={describeAlert(firstAlert)}
          action={{
            label: 'tripId' in firstAlert.subject ? 'Review' : 'Show',
            onPress: () => openSubject(firstAlert),
          }}
        />
      )}
      {firstAlert && otherAlerts.length > 0 && (
        <Notice
          isFullWidth
          tone={alerts.some(({ tone }) => tone === 'red') ? 'red' : 'amber'}
          message={`${describeAlert(firstAlert)} ${preventLineBreaks(`(+${otherAlerts.length} more)`)}`}
          action={{ label: 'See all', onPress: () => setIsListOpen(true) }}
        />
      )}
      <Sheet isVisible={isListOpen} title="Needs attention" onClose={() => setIsListOpen(false)}>
        <View>
          {alerts.map((alert, index) => (
            <MenuRow
              key={index}
              icon="warning"
              tone={alert.tone}
              label={alert.plate}
              description={alert.problem}
              onPress={() => openSubject(alert)}
            />
          ))}
        </View>
        {alerts.length === 0 && <Notice tone="green" message="Nothing needs attention now." />}
      </Sheet>
    </>
  );
}
