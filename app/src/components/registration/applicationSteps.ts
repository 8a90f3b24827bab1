import type { ComponentType } from 'react';
import type { FieldPath } from 'react-hook-form';

import type { ApplicationValues } from '../../services/registration/applicationValues';
import { ExpertiseFields } from './ExpertiseFields';
import { PaymentFields } from './PaymentFields';
import { PersonalDetailsFields } from './PersonalDetailsFields';
import { WorkAreaFields } from './WorkAreaFields';

interface ApplicationStep {
  name: 'details' | 'expertise' | 'workArea' | 'payment';
  Fields: ComponentType;
  /** The fields that must be valid before the next step opens. */
  fieldNames: FieldPath<ApplicationValues>[];
  hasPrivacyLink?: boolean;
}

export const APPLICATION_STEPS: [ApplicationStep, ...ApplicationStep[]] = [
  {
    name: 'details',
    Fields: PersonalDetailsFields,
    fieldNames: ['fullName', 'phone', 'city'],
    hasPrivacyLink: true,
  },
  { name: 'expertise', Fields: ExpertiseFields, fieldNames: ['types'] },
  { name: 'workArea', Fields: WorkAreaFields, fieldNames: ['coordinates'] },
  {
    name: 'payment',
    Fields: PaymentFields,
    fieldNames: ['iban', 'consents.location', 'consents.payment'],
    hasPrivacyLink: true,
  },
];
