export * from './contracts';
export * from './createTemplateEntry';
export * from './normalizeTemplate';
export * from './templateIssues';
export * from './validateTemplate';
