import type { ReactElement } from 'react';

import { colors, tones, type Tone } from '../../../theme';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Draws a white icon on the tone's dark colour. */
  isSolid?: boolean;
}

export function IconCircle({
  icon,
  tone = 'blue',
  size = 40,
  isSolid,
}: IconCircleProps): ReactElement {
  const { text, tint } = tones[tone];
  return (
    <Circle size={size} color={isSolid ? text : tint}>
      <Icon
        name={icon}
        size={Math.round(size * (icon === 'mixer-truck' ? 0.62 : 0.52))}
        color={isSolid ? colors.onPrimary : text}
      />
    </Circle>
  );
}
