export { startAssignment } from './startAssignment';
export { submitForm } from './submitForm';
