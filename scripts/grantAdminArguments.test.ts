import { parseGrantAdminArguments } from './grantAdminArguments';

test('an address alone grants the role and names no project', () => {
  expect(parseGrantAdminArguments(['Admin@Example.com'])).toEqual({
    email: 'admin@example.com',
    isRevocation: false,
    projectId: undefined,
  });
});

test('options can come before and after the address', () => {
  expect(
    parseGrantAdminArguments(['--revoke', 'admin@example.com', '--project', 'demo-a']),
  ).toEqual({ email: 'admin@example.com', isRevocation: true, projectId: 'demo-a' });
});

test.each([
  [[], 'expected 1 email argument, received 0'],
  [['a@example.com', 'b@example.com'], 'expected 1 email argument, received 2'],
  [['admin'], 'email must be a valid address, received "admin"'],
  [['a@example.com', '--project='], '--project must not be empty'],
  [['a@example.com', '--remove'], "Unknown option '--remove'"],
])('the arguments %j are refused', (args, message) => {
  expect(() => parseGrantAdminArguments(args)).toThrow(message);
});
