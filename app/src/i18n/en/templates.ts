export const templates = {};

export const templateRefusals = {};
