import { buildTemplate } from '../../builders';
import { defineQuestion, type DemoForm } from './DemoForm';

export const storeVisitForm: DemoForm = {
  template: buildTemplate({
    id: 'store-visit',
    name: 'Store visit',
    sections: [
      {
        title: 'Arrival',
        questions: [
          defineQuestion('storefrontPhoto', 'photo', 'Shop front', {
            required: false,
            maxPhotos: 1,
          }),
          defineQuestion('isEntranceClean', 'yes_no', 'Was the entrance clean and clear?'),
          defineQuestion('entranceItems', 'multi_choice', 'What was available at the entrance?', {
            options: ['Baskets', 'Trolleys', 'Weekly leaflet', 'Wheelchair ramp', 'None of these'],
          }),
        ],
      },
      {
        title: 'Service',
        questions: [
          defineQuestion('wasGreeted', 'yes_no', 'Were you greeted within 30 seconds?'),
          defineQuestion('staffActivity', 'text', 'What were the staff doing instead?', {
            visibleIf: { questionId: 'wasGreeted', equals: false },
          }),
          defineQuestion('helpfulness', 'rating', 'How helpful were the staff?'),
          defineQuestion('queueLength', 'single_choice', 'How long was the queue?', {
            options: ['No queue', '1 to 3 people', '4 or more people'],
          }),
          defineQuestion('wasTillOpened', 'yes_no', 'Did they open another till?', {
            visibleIf: { questionId: 'queueLength', equals: '4 or more people' },
          }),
        ],
      },
      {
        title: 'Shelves',
        questions: [
          defineQuestion('shelfPhotos', 'photo', 'Dairy shelves', { minPhotos: 2 }),
          defineQuestion(
            'chillerTemperature',
            'number',
            'What does the chiller’s display show, in °C?',
          ),
          defineQuestion('hasExpiredProducts', 'yes_no', 'Did you find any expired products?'),
          defineQuestion('expiredProducts', 'text', 'Which products, and with what dates?', {
            visibleIf: { questionId: 'hasExpiredProducts', equals: true },
          }),
        ],
      },
      {
        title: 'Checkout',
        questions: [
          defineQuestion('amountSpent', 'number', 'How much did you spend, in lira?'),
          defineQuestion('receiptPhoto', 'photo', 'Receipt', { maxPhotos: 1 }),
          defineQuestion('overallRating', 'rating', 'How was the visit overall?'),
          defineQuestion('comments', 'text', 'Anything else the client should know?', {
            required: false,
          }),
        ],
      },
    ],
  }),
  answers: {
    good: {
      isEntranceClean: true,
      entranceItems: ['Baskets', 'Trolleys', 'Wheelchair ramp'],
      wasGreeted: true,
      helpfulness: 4,
      queueLength: '1 to 3 people',
      chillerTemperature: 3.5,
      hasExpiredProducts: false,
      amountSpent: 245.9,
      overallRating: 5,
      comments: 'An assistant walked me to the gluten-free shelf and suggested a cheaper brand.',
    },
    poor: {
      isEntranceClean: false,
      entranceItems: ['Baskets'],
      wasGreeted: false,
      staffActivity: 'Two were unloading a pallet and one was on the phone.',
      helpfulness: 2,
      queueLength: '4 or more people',
      wasTillOpened: false,
      chillerTemperature: 7,
      hasExpiredProducts: true,
      expiredProducts: 'Three tubs of strained yoghurt, two days past their date.',
      amountSpent: 245.9,
      overallRating: 2,
    },
  },
  photosByQuestionId: {
    storefrontPhoto: ['storefront'],
    shelfPhotos: ['shelves', 'chiller'],
    receiptPhoto: ['receipt'],
  },
};
