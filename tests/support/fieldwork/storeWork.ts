import type { Answers, Assignment, FormTemplate } from '@orada/domain';

import {
  getAssignmentTemplateVersionId,
  Records,
} from '../../../app/src/services/fieldwork/records/Records';
import { EMPTY_DRAFT } from '../../../app/src/services/fieldwork/records/schemas';
import type { Adapters } from '../../../app/src/types/adapters';

interface StoredWork {
  assignment: Assignment;
  template?: FormTemplate;
  /** Without photo answers. */
  answers?: Answers;
  sectionIndex?: number;
}

/** Leaves storage as an earlier run of the app would. Call it before the services start. */
export async function storeWork(
  adapters: Pick<Adapters, 'storage' | 'crashReporter' | 'clock'>,
  { assignment, template, answers, sectionIndex = 0 }: StoredWork,
): Promise<void> {
  const records = new Records(adapters, assignment.inspectorId, () => {});
  records.assignments.set(assignment.id, assignment);
  if (template) records.templates.set(getAssignmentTemplateVersionId(assignment), template);
  if (answers) {
    const editedAt = adapters.clock.now();
    records.drafts.set(assignment.id, { ...EMPTY_DRAFT, answers, sectionIndex, editedAt });
  }
  await records.close();
}
