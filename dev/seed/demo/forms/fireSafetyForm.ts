import { buildTemplate } from '../../builders';
import { defineQuestion, type DemoForm } from './DemoForm';

export const fireSafetyForm: DemoForm = {
  template: buildTemplate({
    id: 'fire-safety',
    name: 'Fire safety inspection',
    sections: [
      {
        title: 'Escape routes',
        questions: [
          defineQuestion('exitCount', 'number', 'How many emergency exits did you check?'),
          defineQuestion('areExitsClear', 'yes_no', 'Is every exit unlocked and clear?'),
          defineQuestion('blockedExits', 'text', 'Which exits are blocked, and by what?', {
            visibleIf: { questionId: 'areExitsClear', equals: false },
          }),
          defineQuestion('signageRating', 'rating', 'How easy are the exit signs to follow?'),
          defineQuestion('exitPhotos', 'photo', 'Emergency exits'),
        ],
      },
      {
        title: 'Extinguishers',
        questions: [
          defineQuestion('extinguisherTypes', 'multi_choice', 'Which types are on site?', {
            options: ['Dry powder', 'Carbon dioxide', 'Foam', 'Water'],
          }),
          defineQuestion(
            'isServiceCurrent',
            'yes_no',
            'Were all of them serviced in the last year?',
          ),
          defineQuestion('overdueCount', 'number', 'How many are overdue?', {
            visibleIf: { questionId: 'isServiceCurrent', equals: false },
          }),
          defineQuestion('extinguisherPhotos', 'photo', 'Extinguishers and their gauges'),
        ],
      },
      {
        title: 'Alarm and sprinklers',
        questions: [
          defineQuestion('panelStatus', 'single_choice', 'What does the alarm panel show?', {
            options: ['Normal', 'A fault', 'It is switched off'],
          }),
          defineQuestion('panelFault', 'text', 'Copy the fault message.', {
            visibleIf: { questionId: 'panelStatus', equals: 'A fault' },
          }),
          defineQuestion('sprinklerPressure', 'number', 'What is the sprinkler pressure, in bar?'),
          defineQuestion('recommendations', 'text', 'What should be put right first?', {
            required: false,
          }),
        ],
      },
    ],
  }),
  answers: {
    good: {
      exitCount: 8,
      areExitsClear: true,
      signageRating: 4,
      extinguisherTypes: ['Dry powder', 'Carbon dioxide'],
      isServiceCurrent: true,
      panelStatus: 'Normal',
      sprinklerPressure: 8.5,
    },
    poor: {
      exitCount: 6,
      areExitsClear: false,
      blockedExits: 'Exit B2, behind the food court, has delivery crates stacked against it.',
      signageRating: 3,
      extinguisherTypes: ['Dry powder'],
      isServiceCurrent: false,
      overdueCount: 4,
      panelStatus: 'A fault',
      panelFault: 'LOOP 2 DETECTOR 14 NO RESPONSE',
      sprinklerPressure: 6.2,
      recommendations: 'Clear exit B2 today, then replace the detector in the loading bay.',
    },
  },
  photosByQuestionId: { exitPhotos: ['fireExit'], extinguisherPhotos: ['extinguisher'] },
};
