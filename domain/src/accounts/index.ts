export * from './contracts';
export * from './fullName';
export * from './iban';
export * from './phoneNumber';
export * from './profile';
