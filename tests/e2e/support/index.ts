export { expect } from '@playwright/test';

export { test } from './fixtures';
export { fetchMessages, waitForSignInCode } from './inbox';
export type { Phone } from './Phone';
