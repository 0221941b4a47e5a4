import { useContext, useState } from 'react';

import { AccountContext } from '../context/session';
import { getDeviceTimeZone } from '../utils/timeZone';

/** The company's time zone, or the device's for an account without a company, such as the desk. */
export function useTimeZone(): string {
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  return useContext(AccountContext)?.company?.timeZone ?? deviceTimeZone;
}
