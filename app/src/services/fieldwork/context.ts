import type { StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { AccountState } from '../session/Account';
import type { FieldworkServer } from './FieldworkServer';
import type { Records } from './records/Records';
import type { WorkView } from './view/WorkView';

export type FieldworkAdapters = Pick<
  Adapters,
  | 'clock'
  | 'crashReporter'
  | 'crypto'
  | 'documentFiles'
  | 'imageCompressor'
  | 'lifecycle'
  | 'network'
  | 'photoPicker'
  | 'storage'
  | 'temporaryFiles'
>;

/** What the modules of one user's fieldwork share. */
export interface FieldworkContext extends FieldworkAdapters {
  userId: string;
  account: StoreApi<AccountState>;
  server: FieldworkServer;
  records: Records;
  view: WorkView;
}

/** Returns the status of the signed-in inspector, or null for any other user. */
export function getInspectorStatus({ account }: FieldworkContext) {
  const { user } = account.getState();
  return user?.role === 'inspector' ? user.status : null;
}
