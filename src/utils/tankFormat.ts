import type { Tone } from '../theme';
import type { Tank } from '../types/api';
import { formatNumber, formatTonnes } from './numberFormat';

interface TankStatusStyle {
  label: string;
  tone: Tone;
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
    styles.push({ label: 'Sensor silent', tone: 'amber', icon: 'cloud-offline' });
  } else if (tank.isAwaitingSensor) {
    styles.push({ label: 'Waiting for the sensor', tone: 'blue', icon: 'time' });
  }
  return styles.length > 0 ? styles : [{ label: 'Level OK', tone: 'green' }];
}

/** The parts of "4.0 t of 30 · 13%". */
export function formatLevel({ remainingT, remainingPct, capacityT }: Tank): {
  value: string;
  unit: string;
} {
  const unit = `t of ${formatNumber(capacityT)}`;
  if (remainingT === null) return { value: '–', unit };
  return { value: remainingT.toFixed(1), unit: `${unit} · ${remainingPct}%` };
}

/** "+1.5 t", "−0.4 t" or "0 t". */
export function formatSignedTonnes(massT: number): string {
  const magnitude = formatTonnes(Math.abs(massT));
  if (magnitude === formatTonnes(0)) return magnitude;
  return `${massT > 0 ? '+' : '−'}${magnitude}`;
}
