import { buildQuestion, buildTemplate } from '../../../dev/seed/builders';

/** Only `greeted` is required. `complaint` is visible when `greeted` is false. */
export const VISIT_TEMPLATE = buildTemplate({
  sections: [
    {
      title: 'Service',
      questions: [
        buildQuestion({ id: 'greeted', type: 'yes_no' }),
        buildQuestion({
          id: 'complaint',
          type: 'text',
          required: false,
          visibleIf: { questionId: 'greeted', equals: false },
        }),
        buildQuestion({ id: 'helpfulness', type: 'rating', required: false }),
        buildQuestion({ id: 'temperature', type: 'number', required: false }),
        buildQuestion({ id: 'note', type: 'text', required: false }),
      ],
    },
    {
      title: 'Photos',
      questions: ['shelves', 'entrance', 'checkout'].map((id) =>
        buildQuestion({ id, type: 'photo', required: false, maxPhotos: 20 }),
      ),
    },
  ],
});
