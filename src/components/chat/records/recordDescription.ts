import type { StatusStyle } from '../../../theme';
import type { RecordCard, ReferenceType } from '../../../types/api';
import { formatAge, formatCalendarDate } from '../../../utils/dateFormat';
import { formatMoney, formatTonnes, formatVolumeProgress } from '../../../utils/numberFormat';
import { getTankStatusStyles } from '../../../utils/tanks/tankFormat';
import { taskStatusStyles } from '../../../utils/tasks/taskStatus';
import { topUpStatusStyles } from '../../../utils/topups/topUpStatus';
import { getCurrentStatus, vehicleStatusStyles } from '../../../utils/vehicles/vehicleStatus';
import type { IconName } from '../../ui';

export const recordTypeStyles: Record<ReferenceType, { label: string; icon: IconName }> = {
  vehicle: { label: 'Vehicle', icon: 'mixer-truck' },
  task: { label: 'Task', icon: 'clipboard' },
  tank: { label: 'Tank', icon: 'silo' },
  topup: { label: 'Top-up', icon: 'wallet' },
};

interface RecordDescription {
  title: string;
  subtitle: string;
  status: StatusStyle | undefined;
  /** Labels and values, for the desk, which cannot open the record itself. */
  details: Record<string, string>;
}

export function describeRecord(card: RecordCard, now: Date): RecordDescription {
  switch (card.type) {
    case 'vehicle':
      return {
        title: card.plate,
        subtitle: card.lastPositionAt
          ? `Last fix ${formatAge(card.lastPositionAt, now)}`
          : 'No location yet',
        status: vehicleStatusStyles[getCurrentStatus(card, now)],
        details: {
          'Tracker ID': card.trackerId ?? 'None, the driver’s phone reports',
          [card.serviceDaysLeft < 0 ? 'Service expired' : 'Service until']: formatCalendarDate(
            card.serviceExpiry,
          ),
        },
      };
    case 'task':
      return {
        title: card.code,
        subtitle: `${card.grade} · ${formatVolumeProgress(card.deliveredM3, card.orderedM3)}`,
        status: taskStatusStyles[card.status],
        details: { Project: card.projectName },
      };
    case 'tank':
      return {
        title: card.code,
        subtitle:
          card.remainingT === null
            ? card.material
            : `${formatTonnes(card.remainingT)} left · ${card.remainingPct}%`,
        status: getTankStatusStyles(card)[0],
        details: {
          Project: card.projectName,
          Material: card.material,
          Capacity: formatTonnes(card.capacityT),
          'Last reading': card.lastReadingAt ? formatAge(card.lastReadingAt, now) : 'None yet',
        },
      };
    case 'topup':
      return {
        title: card.plate,
        subtitle: `${card.months}-month top-up`,
        status: topUpStatusStyles[card.status],
        details: { Amount: formatMoney(card.amount, card.currency) },
      };
  }
}
