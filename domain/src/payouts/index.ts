export * from './contracts';
export * from './earningGroups';
export * from './hasIbanChangedSincePayout';
export * from './payoutBatches';
