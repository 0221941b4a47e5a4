import type { ReactElement } from 'react';

import type { Trip } from '../../types/api';
import { concreteAgeTones, getAgeOnBoard } from '../../utils/trips/tripStatus';
import { Notice } from '../ui';

export function ConcreteAgeNotice({ trip }: { trip: Trip }): ReactElement | null {
  const level = getAgeOnBoard(trip)?.level ?? 'fresh';
  if (level === 'fresh') return null;
  return (
    <Notice
      tone={concreteAgeTones[level]}
      message={
        level === 'over_limit'
          ? 'This concrete is past the age limit.'
          : 'This concrete is close to the age limit.'
      }
    />
  );
}
