export * from './contracts';
export * from './matching';
export * from './offerRules';
