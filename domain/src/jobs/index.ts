export * from './contracts';
export * from './coordinates';
export * from './jobRules';
export * from './money';
export * from './turkiyeOutline';
