export { approveSubmission } from './approveSubmission';
export { exportClientReport } from './exportClientReport';
export { rejectSubmission } from './rejectSubmission';
export { returnSubmission } from './returnSubmission';
