import { createContext, useContext } from 'react';

import type { AppDependencies } from '../platform/dependencies';
import { requireContext } from './requireContext';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return requireContext(useContext(DependenciesContext), 'DependenciesContext');
}
