import type { Assignment } from '@orada/domain';

import type { Records } from './Records';
import { EMPTY_DRAFT } from './schemas';

/** Includes content on its way: an open picker, and a Submit tap that is being written. */
function hasContent(records: Records, assignmentId: string): boolean {
  const { drafts, attempts } = records;
  const { answers, photos } = drafts.get(assignmentId) ?? EMPTY_DRAFT;
  const { openPicker, pendingPhotos } = records.getCapture(assignmentId);
  return (
    Object.keys(answers).length + photos.length + pendingPhotos.length > 0 ||
    drafts.getFault(assignmentId) !== undefined ||
    attempts.listIds().includes(assignmentId) ||
    openPicker !== null ||
    attempts.getSaveState(assignmentId) === 'saving'
  );
}

/** Whether the local records can be removed without asking the inspector. */
export function isWorkObsolete(records: Records, { id, status }: Assignment): boolean {
  return status === 'approved' || (status === 'cancelled' && !hasContent(records, id));
}
