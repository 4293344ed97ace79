import { createContext, type PropsWithChildren, type ReactElement } from 'react';

import type { AppServices } from '@/services/appServices';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<AppServices | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
