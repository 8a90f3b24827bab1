import { createContext, use } from 'react';

import type { Services } from '../services/createServices';
import type { UserServices } from '../services/session/createUserServices';

export const ServicesContext = createContext<Services | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useUserServices(): UserServices {
  const userServices = use(UserServicesContext);
  if (!userServices) throw new Error('useUserServices requires a signed-in user');
  return userServices;
}
