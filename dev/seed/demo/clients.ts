import type { Company, Job } from '@orada/domain';

import { buildCompany } from '../builders';
import type { DemoForm } from './forms/DemoForm';
import { fireSafetyForm } from './forms/fireSafetyForm';
import { serviceCheckForm } from './forms/serviceCheckForm';
import { storeVisitForm } from './forms/storeVisitForm';

interface Client extends Pick<Job, 'type' | 'tags' | 'feeMinor' | 'brief'> {
  company: Company;
  form: DemoForm;
}

/** Fictional companies, each with the job that it orders. A brief never names the company. */
export const CLIENTS = {
  supermarket: {
    company: buildCompany({ name: 'Lale Market', category: 'supermarket' }),
    form: storeVisitForm,
    type: 'mystery',
    tags: ['retail'],
    feeMinor: 65_000,
    brief:
      'Shop as a regular customer. Ask for a gluten-free product, then check the dairy shelves.',
  },
  coffeeShop: {
    company: buildCompany({ name: 'Köpük Coffee', category: 'coffee_shop' }),
    form: serviceCheckForm,
    type: 'mystery',
    tags: ['food_service'],
    feeMinor: 48_000,
    brief:
      'Order a drink at the counter and stay for 15 minutes. Time the wait and keep the receipt.',
  },
  fuelStation: {
    company: buildCompany({ name: 'Poyraz Fuel', category: 'fuel_station' }),
    form: serviceCheckForm,
    type: 'mystery',
    tags: ['fuel'],
    feeMinor: 90_000,
    brief:
      'Buy at least 5 litres of fuel and pay in the shop. Note whether the loyalty card is offered.',
  },
  clothingStore: {
    company: buildCompany({ name: 'Keten & Ko', category: 'clothing_store' }),
    form: serviceCheckForm,
    type: 'mystery',
    tags: ['retail'],
    feeMinor: 72_500,
    brief:
      'Ask for a shirt in a size that is not on the rail, try something on and buy one small item.',
  },
  restaurant: {
    company: buildCompany({ name: 'Lodos Lokanta', category: 'restaurant' }),
    form: serviceCheckForm,
    type: 'mystery',
    tags: ['food_service', 'hospitality'],
    feeMinor: 110_000,
    brief: 'Have lunch without a booking. Ask which dishes contain nuts before you order.',
  },
  shoppingCentre: {
    company: buildCompany({ name: 'Meltem Centre', category: 'shopping_centre' }),
    form: fireSafetyForm,
    type: 'technical',
    tags: ['fire_safety'],
    feeMinor: 240_000,
    brief:
      'Report to the security desk. Walk every escape route, then check the extinguishers and the alarm panel.',
  },
  hotel: {
    company: buildCompany({ name: 'Yakamoz Hotels', category: 'hotel' }),
    form: fireSafetyForm,
    type: 'technical',
    tags: ['building', 'occupational_safety'],
    feeMinor: 315_000,
    brief:
      'Meet the duty manager at reception. Cover the guest floors, the kitchen and the boiler room.',
  },
} satisfies Record<string, Client>;

export type ClientName = keyof typeof CLIENTS;
