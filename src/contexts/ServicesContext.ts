import {createContext} from 'react';
import type {RuntimeServices} from '../services/AppServices';
import {useRequiredContext} from './useRequiredContext';

export const ServicesContext = createContext<RuntimeServices | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): RuntimeServices {
  return useRequiredContext(ServicesContext);
}
