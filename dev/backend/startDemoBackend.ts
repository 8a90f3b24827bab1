import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { seedDemoData } from '../seed/seedDemoData';
import { TEST_LOGINS } from '../seed/testLogins';
import { startBackend } from './startBackend';

/** Starts the backend with the demo data, and the template of `--template <file>` if given. */
export async function startDemoBackend(emulatorHost?: string): Promise<void> {
  const { template } = parseArgs({ options: { template: { type: 'string' } } }).values;
  // npm runs scripts in the repository root and passes the caller's directory in INIT_CWD.
  const templatePath = template && resolve(process.env.INIT_CWD ?? '.', template);

  console.log('Starting the emulators...');
  await startBackend(emulatorHost);
  console.log('Adding the demo data...');
  await seedDemoData({ templatePath });
}

export function printTestLogins(): void {
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(20)} ${description}`);
  }
}
