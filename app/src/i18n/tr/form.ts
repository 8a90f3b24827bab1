import type * as en from '../en/form';

export const form: typeof en.form = {};
