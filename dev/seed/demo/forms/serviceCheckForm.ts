import { buildTemplate } from '../../builders';
import { defineQuestion, type DemoForm } from './DemoForm';

export const serviceCheckForm: DemoForm = {
  template: buildTemplate({
    id: 'service-check',
    name: 'Service check',
    sections: [
      {
        title: 'Service',
        questions: [
          defineQuestion('waitMinutes', 'number', 'How many minutes did you wait to be served?'),
          defineQuestion('serviceSteps', 'multi_choice', 'What did the staff do?', {
            options: [
              'Greeted me',
              'Mentioned a promotion',
              'Confirmed my order',
              'Thanked me',
              'None of these',
            ],
          }),
          defineQuestion(
            'hasNameBadge',
            'yes_no',
            'Was the person who served you wearing a name badge?',
          ),
          defineQuestion('staffName', 'text', 'What was the name on the badge?', {
            visibleIf: { questionId: 'hasNameBadge', equals: true },
          }),
          defineQuestion('friendliness', 'rating', 'How friendly was the service?'),
        ],
      },
      {
        title: 'Premises',
        questions: [
          defineQuestion('cleanliness', 'single_choice', 'How clean was the customer area?', {
            options: ['Spotless', 'Acceptable', 'Needed cleaning'],
          }),
          defineQuestion('cleaningNotes', 'text', 'What needed cleaning?', {
            visibleIf: { questionId: 'cleanliness', equals: 'Needed cleaning' },
          }),
          defineQuestion('entrancePhoto', 'photo', 'Entrance', { maxPhotos: 2 }),
          defineQuestion('receiptPhoto', 'photo', 'Receipt', { maxPhotos: 1 }),
        ],
      },
    ],
  }),
  answers: {
    good: {
      waitMinutes: 2,
      serviceSteps: ['Greeted me', 'Mentioned a promotion', 'Thanked me'],
      hasNameBadge: true,
      staffName: 'Ece',
      friendliness: 5,
      cleanliness: 'Spotless',
    },
    poor: {
      waitMinutes: 9,
      serviceSteps: ['Confirmed my order'],
      hasNameBadge: false,
      friendliness: 2,
      cleanliness: 'Needed cleaning',
      cleaningNotes: 'The counter was sticky and the bin by the door was full.',
    },
  },
  photosByQuestionId: { entrancePhoto: ['storefront'], receiptPhoto: ['receipt'] },
};
