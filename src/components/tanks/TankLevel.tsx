import type { ReactElement } from 'react';

import type { Tone } from '../../theme';
import type { Tank } from '../../types/api';
import { formatNumber, formatTonnes } from '../../utils/numberFormat';
import { AppText, Figure } from '../ui';

interface TankLevelProps {
  tank: Tank;
  size: 'small' | 'large';
  tone?: Tone;
}

/** "4.0 t of 30 · 13%", or the capacity alone until the sensor has reported. */
export function TankLevel({ tank, size, tone }: TankLevelProps): ReactElement {
  const { remainingT, remainingPct, capacityT } = tank;
  if (remainingT === null) {
    return (
      <AppText variant={size === 'large' ? 'title' : 'label'} color="muted">
        Holds {formatTonnes(capacityT)}
      </AppText>
    );
  }
  return (
    <Figure
      size={size}
      tone={tone}
      value={remainingT.toFixed(1)}
      unit={`t of ${formatNumber(capacityT)} · ${remainingPct}%`}
    />
  );
}
