export { downloadPayoutExport } from './downloadPayoutExport';
export { exportEarnings } from './exportEarnings';
export { markEarningsPaid } from './markEarningsPaid';
export { undoEarningPayments } from './undoEarningPayments';
export { undoPayoutExport } from './undoPayoutExport';
