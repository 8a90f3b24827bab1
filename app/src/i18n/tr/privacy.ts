import type * as en from '../en/privacy';

export const privacy: typeof en.privacy = {};
