import type { GrpcStatus } from 'firebase-admin/firestore';

export function hasGrpcStatus(error: unknown, statuses: GrpcStatus[]): boolean {
  if (typeof error !== 'object' || error === null || !('code' in error)) return false;
  return statuses.some((status) => status === error.code);
}
