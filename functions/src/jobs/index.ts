export { amendJob } from './amendJob';
export { cancelJob } from './cancelJob';
export { createJob } from './createJob';
export { importJobs } from './importJobs';
export { previewJobImport } from './previewJobImport';
export { unassignJob } from './unassignJob';
export { updateJob } from './updateJob';
