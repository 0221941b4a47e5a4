import { useState } from 'react';

import { getDeviceTimeZone } from '../utils/timeZone';

export function useTimeZone(): string {
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  return deviceTimeZone;
}
