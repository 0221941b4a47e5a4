import type { ReactElement } from 'react';

import { colors, tones, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Circle } from './Circle';

const avatarTones: Tone[] = ['blue', 'violet', 'teal', 'amber', 'green'];

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a tone derived from `name`, so that a person keeps one colour. */
  tone?: Tone;
  /** White, for the gradient header. */
  isInverse?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTones[checksum % avatarTones.length] ?? 'blue';
}

export function Avatar({ name, size = 44, tone, isInverse }: AvatarProps): ReactElement {
  const avatarTone = isInverse ? 'blue' : (tone ?? getNameTone(name));
  const fontSize = Math.round(size * 0.37);
  return (
    <Circle size={size} color={isInverse ? colors.surface : tones[avatarTone].tint}>
      <AppText
        weight="bold"
        tone={avatarTone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}
