import { createContext } from 'react';

import type { Services } from '../services/createServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
