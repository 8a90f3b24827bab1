import {
  calculateDistanceM,
  findContentViolation,
  findLocationViolation,
  type FormTemplate,
  type FrozenForm,
  frozenFormSchema,
  getSiteVersion,
  type Language,
  type PhotoMetadata,
  selectAnsweredPhotos,
  toSubmittedAnswers,
} from '@orada/domain';

import type { PositionFix } from '../../../types/adapters';
import type { Work } from '../../../types/fieldwork';
import { ApiError } from '../../api/ApiError';

interface FormAtSubmit extends Pick<Work, 'assignment' | 'answers'> {
  submissionId: string;
  template: FormTemplate;
  photos: PhotoMetadata[];
  language: Language;
  fix: PositionFix;
  submittedAt: number;
}

/** Returns what the server will receive. Throws the `ApiError` that the server would answer. */
export function freezeForm(input: FormAtSubmit): FrozenForm {
  const { submissionId, assignment, template, fix, submittedAt } = input;
  const answers = toSubmittedAnswers(template, input.answers, input.language);
  const form: FrozenForm = {
    submissionId,
    assignmentId: assignment.id,
    answers,
    photos: selectAnsweredPhotos(template, answers, input.photos),
    proof: {
      ...fix,
      submittedAt,
      distanceM: calculateDistanceM(fix, assignment.job),
      siteVersion: getSiteVersion(assignment),
    },
  };
  const violation =
    findContentViolation(template, form) ??
    findLocationViolation(form.proof, assignment, assignment.job);
  if (violation) throw new ApiError(violation.reason, violation.parameters);
  // A value outside the schema must fail now, on site, and not when the entry is read back.
  return frozenFormSchema.parse(form);
}
