import type { FormTemplate, Question } from '@orada/domain';

import { buildQuestion, buildTemplate } from '../../../dev/seed/builders';

const SECTION_COUNT = 16;
const CHECKS_PER_SECTION = 9;

/** A check is a choice, with a photo and a comment that depend on the answer No. */
function buildCheck(number: number): Question[] {
  const id = `check${number}`;
  const visibleIf = { questionId: id, equals: 'No' };
  const options = ['Yes', 'No', 'Not applicable'];
  return [
    buildQuestion({ id, type: 'single_choice', label: `Is room ${number} in order?`, options }),
    buildQuestion({
      id: `${id}Photo`,
      type: 'photo',
      label: `Photograph room ${number}`,
      visibleIf,
    }),
    buildQuestion({ id: `${id}Note`, type: 'text', label: `Describe room ${number}`, visibleIf }),
  ];
}

/** Returns 432 questions in the sections `Floor 1` to `Floor 16`. */
export function buildLargeTemplate(): FormTemplate {
  const sections = Array.from({ length: SECTION_COUNT }, (_, sectionIndex) => ({
    title: `Floor ${sectionIndex + 1}`,
    questions: Array.from({ length: CHECKS_PER_SECTION }, (_, index) =>
      buildCheck(sectionIndex * CHECKS_PER_SECTION + index + 1),
    ).flat(),
  }));
  return buildTemplate({ name: 'Building inspection', sections });
}
