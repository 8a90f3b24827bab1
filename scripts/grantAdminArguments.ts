import { parseArgs } from 'node:util';

import { parseEmail } from '@orada/domain';

const USAGE =
  'Usage: npm run grant-admin -- <email> [--revoke] [--project <id>]\n' +
  'Without --project, the command changes the local emulators.';

interface GrantAdminArguments {
  email: string;
  isRevocation: boolean;
  /** Never taken from the environment, so that a hosted project is changed only on purpose. */
  projectId: string | undefined;
}

export function parseGrantAdminArguments(args: string[]): GrantAdminArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { revoke: { type: 'boolean', default: false }, project: { type: 'string' } },
  });
  const [emailText = ''] = positionals;
  if (positionals.length !== 1) {
    throw new Error(`expected 1 email argument, received ${positionals.length}\n${USAGE}`);
  }
  const email = parseEmail(emailText);
  if (!email.ok)
    throw new Error(`email must be a valid address, received "${emailText}"\n${USAGE}`);
  if (values.project === '') throw new Error(`--project must not be empty\n${USAGE}`);
  return { email: email.value, isRevocation: values.revoke, projectId: values.project };
}
