import type * as en from '../en/registration';

export const registration: typeof en.registration = {};
