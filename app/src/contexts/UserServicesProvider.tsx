import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import type { UserServices } from '../services/session/createUserServices';
import { UserServicesContext } from './ServicesContext';

export function UserServicesProvider({
  userServices,
  children,
}: PropsWithChildren<{ userServices: UserServices }>) {
  return (
    <UserServicesContext value={userServices}>
      <QueryClientProvider client={userServices.queryCache.queryClient}>
        {children}
      </QueryClientProvider>
    </UserServicesContext>
  );
}
