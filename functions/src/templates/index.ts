export { publishTemplate } from './publishTemplate';
