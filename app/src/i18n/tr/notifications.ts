import type * as en from '../en/notifications';

export const notifications: typeof en.notifications = {};
