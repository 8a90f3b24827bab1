import type { LocationProvider } from '../../types/adapters';

export type AccessFailure = 'services_off' | 'permission_denied' | 'approximate_permission';

/** Resolves to the setting that prevents a precise fix, or to null. Never prompts. */
export async function findAccessFailure(location: LocationProvider): Promise<AccessFailure | null> {
  // Checked first, because iOS reports the permission as denied while the services are off.
  if (!(await location.hasServicesEnabled())) return 'services_off';
  const permission = await location.getPermission();
  if (permission === 'precise') return null;
  return permission === 'approximate' ? 'approximate_permission' : 'permission_denied';
}
