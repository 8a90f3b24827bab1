import type * as en from '../en/templates';

export const templates: typeof en.templates = { title: 'Formlar' };

export const templateRefusals: typeof en.templateRefusals = {};
