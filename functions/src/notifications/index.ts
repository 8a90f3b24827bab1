export { registerDevice } from './registerDevice';
