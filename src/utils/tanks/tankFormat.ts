import type { StatusStyle } from '../../theme';
import type { Tank } from '../../types/api';
import { formatTonnes } from '../numberFormat';

interface TankStatusStyle extends StatusStyle {
  icon?: 'warning' | 'cloud-offline' | 'time';
}

/** Every status that applies, the most urgent first. */
export function getTankStatusStyles(
  tank: Pick<Tank, 'alarm' | 'sensorStatus'> & Partial<Pick<Tank, 'sensorId' | 'isAwaitingSensor'>>,
): TankStatusStyle[] {
  const styles: TankStatusStyle[] = [];
  if (tank.alarm) styles.push({ label: 'Low level', tone: 'red', icon: 'warning' });
  if (tank.sensorStatus === 'no_reading') {
    styles.push({ label: tank.sensorId === null ? 'No sensor' : 'No reading yet', tone: 'grey' });
  } else if (tank.sensorStatus === 'silent') {
    styles.push({ label: 'No signal', tone: 'amber', icon: 'cloud-offline' });
  }
  if (tank.isAwaitingSensor) {
    styles.push({ label: 'Waiting for the sensor', tone: 'blue', icon: 'time' });
  }
  return styles.length > 0 ? styles : [{ label: 'Level OK', tone: 'green' }];
}

/** For a level that the server has not seen. It rounds down, as the server does. */
export function getLevelPct(levelT: number, capacityT: number): number {
  return Math.floor(Math.round(levelT * 100_000) / Math.round(capacityT * 1_000));
}

/** "+1.5 t", "−0.4 t" or "0 t". */
export function formatSignedTonnes(massT: number): string {
  const magnitude = formatTonnes(Math.abs(massT));
  if (magnitude === formatTonnes(0)) return magnitude;
  return `${massT > 0 ? '+' : '−'}${magnitude}`;
}
