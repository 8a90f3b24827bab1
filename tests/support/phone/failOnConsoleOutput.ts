import { format } from 'node:util';

const messages: string[] = [];

// Throwing from the console method itself would be caught by React or by the code under test.
for (const level of ['error', 'warn'] as const) {
  console[level] = (...values: unknown[]) => {
    messages.push(new Error(`console.${level}: ${format(...values)}`).stack!);
  };
}

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
