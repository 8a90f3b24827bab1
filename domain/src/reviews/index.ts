export * from './contracts';
export * from './reviewRules';
export * from './reviewWarnings';
