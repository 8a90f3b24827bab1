export const templates = { title: 'Forms' };

export const templateRefusals = {};
