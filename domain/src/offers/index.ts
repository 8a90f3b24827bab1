export * from './contracts';
export * from './matching';
export * from './offerList';
export * from './offerRules';
