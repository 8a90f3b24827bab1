export * from './contracts';
export * from './coordinates';
export * from './jobImport';
export * from './jobRules';
export * from './jobStage';
export * from './money';
export * from './turkiyeOutline';
