import type { ReactElement } from 'react';

import { useCallPhone } from '../../hooks/useCallPhone';
import { IconButton } from '../ui';

/** Renders nothing for a person without a phone number. */
export function CallButton({
  person: { name, phone },
}: {
  person: { name: string; phone: string | null };
}): ReactElement | null {
  const callPhone = useCallPhone();
  return phone ? (
    <IconButton icon="call" label={`Call ${name}`} onPress={() => callPhone(phone)} />
  ) : null;
}
