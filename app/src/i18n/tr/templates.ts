import type * as en from '../en/templates';

export const templates: typeof en.templates = {};

export const templateRefusals: typeof en.templateRefusals = {};
