import { type Assignment, EDITABLE_STATUSES } from '@orada/domain';

import type { Delivery, FormStatus, SaveState, Work } from '../../../types/fieldwork';
import { findCurrentAttempt, findReceivedAttempt, isRebuildNeeded } from '../records/attempts';
import { getAssignmentTemplateVersionId, type Records } from '../records/Records';
import { type Draft, EMPTY_DRAFT } from '../records/schemas';
import type { Activity } from './Activity';
import { describeDelivery } from './describeDelivery';
import { describePhotos, toPhotoAnswers } from './describePhotos';

function getFormStatus(records: Records, assignment: Assignment): FormStatus {
  const { id } = assignment;
  const templateVersionId = getAssignmentTemplateVersionId(assignment);
  const faults = records.listWorkCollections().map((collection) => collection.getFault(id));
  if ([...faults, records.templates.getFault(templateVersionId)].includes('read_failed')) {
    return 'read_failed';
  }
  if (!records.templates.get(templateVersionId)) return 'downloading';
  if (records.drafts.getFault(id)) return 'damaged';
  const attempts = records.attempts.get(id) ?? [];
  return isRebuildNeeded(assignment, records.drafts.get(id), attempts) ? 'downloading' : 'ready';
}

function getDelivery(
  records: Records,
  assignment: Assignment,
  activity: Activity,
  now: number,
): Delivery | null {
  const { id, status } = assignment;
  if (records.attempts.getFault(id) === 'damaged' && EDITABLE_STATUSES.includes(status)) {
    return { status: 'refused', refusal: { reason: 'proof_damaged', parameters: {} } };
  }
  const attempt = findCurrentAttempt(assignment, records.attempts.get(id) ?? []);
  return attempt ? describeDelivery(attempt, records.uploads.get(id) ?? {}, activity, now) : null;
}

/** A picked photo is not saved until it is in the stored draft. */
function getSaveState(records: Records, assignmentId: string, activity: Activity): SaveState {
  const draftSaveState = records.drafts.getSaveState(assignmentId);
  const { pendingPhotos } = records.getCapture(assignmentId);
  if (pendingPhotos.length === 0 || draftSaveState === 'error') return draftSaveState;
  return activity.isDiskFull ? 'error' : 'saving';
}

/** Applies what this phone knows and the stored assignment does not show yet. */
function applyLocalStatus(
  assignment: Assignment,
  draft: Draft,
  delivery: Delivery | null,
): Assignment {
  if (delivery?.status === 'sent' && EDITABLE_STATUSES.includes(assignment.status)) {
    return { ...assignment, status: 'submitted', submittedAt: delivery.submittedAt };
  }
  const isStarted = assignment.status === 'assigned' && draft.editedAt !== null;
  return isStarted ? { ...assignment, status: 'in_progress' } : assignment;
}

export function describeWork(
  records: Records,
  assignment: Assignment,
  activity: Activity,
  now: number,
): Work {
  const { id } = assignment;
  const templateVersionId = getAssignmentTemplateVersionId(assignment);
  const draft = records.drafts.get(id) ?? EMPTY_DRAFT;
  const attempts = records.attempts.get(id) ?? [];
  const { pendingPhotos } = records.getCapture(id);

  const formStatus = getFormStatus(records, assignment);
  const isReady = formStatus === 'ready';
  const photos = describePhotos(draft, pendingPhotos, records.uploads.get(id) ?? {}, activity);
  const delivery = getDelivery(records, assignment, activity, now);
  const isFrozen = delivery !== null && delivery.status !== 'refused';
  const deliveredAttempt = isFrozen
    ? findCurrentAttempt(assignment, attempts)
    : findReceivedAttempt(assignment, attempts);

  return {
    assignment: applyLocalStatus(assignment, draft, delivery),
    template: records.templates.get(templateVersionId) ?? null,
    formStatus,
    hasDownloadFailed: formStatus === 'downloading' && activity.hasDownloadFailed,
    isReadyOffline:
      isReady &&
      records.assignments.getSaveState(id) !== 'error' &&
      records.templates.getSaveState(templateVersionId) === 'saved',
    isEditable: isReady && !isFrozen && EDITABLE_STATUSES.includes(assignment.status),
    answers: { ...draft.answers, ...toPhotoAnswers(photos) },
    photos,
    captureFailures: activity.captureFailures,
    sectionIndex: draft.sectionIndex,
    saveState: getSaveState(records, id, activity),
    hasUnsentEdits: draft.editedAt !== null && draft.editedAt !== deliveredAttempt?.draftEditedAt,
    delivery,
  };
}
