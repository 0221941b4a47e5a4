import { createContext } from 'react';

import type { AppDependencies } from '../types/dependencies';
import { useRequiredContext } from './useRequiredContext';

export const DependenciesContext = createContext<AppDependencies | null>(null);
DependenciesContext.displayName = 'DependenciesContext';

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext);
}
