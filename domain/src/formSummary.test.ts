import { buildQuestion } from '../../dev/seed/builders';
import { summarizeTemplate } from './formSummary';

const visibleIf = { questionId: 'isDamaged', equals: true };
const summary = summarizeTemplate({
  name: 'Store visit',
  sections: [
    { title: 'Door', questions: [buildQuestion({ id: 'isDamaged', type: 'yes_no' })] },
    {
      title: 'Photos',
      questions: [
        buildQuestion({ id: 'front', type: 'photo', minPhotos: 2, maxPhotos: 4 }),
        buildQuestion({ id: 'damage', type: 'photo', minPhotos: 1, maxPhotos: 3, visibleIf }),
      ],
    },
  ],
});

test('a summary counts the questions of all sections', () => {
  expect(summary).toMatchObject({ sectionCount: 2, questionCount: 3, conditionalQuestionCount: 1 });
});

test('a conditional question raises only the maximum photo count', () => {
  expect(summary).toMatchObject({ minPhotoCount: 2, maxPhotoCount: 7 });
});
