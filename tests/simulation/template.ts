import { buildQuestion, buildTemplate } from '../../dev/seed/builders';

export const TEXT_QUESTION_IDS = ['first', 'second', 'third'];

/** No question is required, so that most Submit taps reach the queue. */
export const SIMULATION_TEMPLATE = buildTemplate({
  sections: [
    {
      title: 'Visit',
      questions: [
        ...TEXT_QUESTION_IDS.map((id) => buildQuestion({ id, type: 'text', required: false })),
        buildQuestion({ id: 'photos', type: 'photo', required: false, maxPhotos: 20 }),
      ],
    },
  ],
});
