export { saveCompany } from './saveCompany';
