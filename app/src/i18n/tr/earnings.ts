import type * as en from '../en/earnings';

export const earnings: typeof en.earnings = {};
