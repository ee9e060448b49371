import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { createQueryClient } from '../hooks/createQueryClient';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/createServices';
import { routeContext } from './routeContext';

/** The whole UI. Each entry point renders it with the services it built. */
export function PretapApp({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={routeContext} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
