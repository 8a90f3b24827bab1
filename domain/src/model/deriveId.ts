import { v5 as uuidV5 } from 'uuid';

/** Stored ids depend on this value, so it must never change. */
const ID_NAMESPACE = 'ace78637-c989-4137-9d3d-55ae173d690a';

/** Returns the same UUID for the same `key`, so that a repeated write finds its document. */
export function deriveId(key: (string | number)[]): string {
  return uuidV5(JSON.stringify(key), ID_NAMESPACE);
}
