export * from './contracts';
export * from './hasIbanChangedSincePayout';
export * from './payoutBatches';
