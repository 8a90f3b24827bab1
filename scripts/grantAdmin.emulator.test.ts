import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expectRefusal, server } from '../tests/support/server';
import { grantAdminRole, revokeAdminRole } from './adminRole';

const EMAIL = 'admin@example.com';

test('the command creates an administrator in an empty project', async () => {
  const args = ['run', 'grant-admin', '--', EMAIL, '--project', server.projectId];
  await promisify(execFile)('npm', args);

  const { uid, customClaims } = await server.auth.getUserByEmail(EMAIL);
  expect(customClaims).toEqual({ admin: true });
  expect(await server.readCollection('users')).toMatchObject([{ id: uid, role: 'admin' }]);
});

test('a repeated grant is audited once', async () => {
  await grantAdminRole(server, EMAIL);
  await grantAdminRole(server, EMAIL);
  expect(await server.readCollection('auditEntries')).toMatchObject([{ action: 'admin_granted' }]);
});

test('someone who signed in without registering keeps their uid', async () => {
  const { uid } = await server.auth.createUser({ email: EMAIL });
  await grantAdminRole(server, EMAIL);
  expect(await server.readCollection('users')).toMatchObject([{ id: uid }]);
});

test('a grant to an inspector is refused and changes nothing', async () => {
  const inspector = await server.seeder.addInspector({ email: EMAIL });
  await expect(grantAdminRole(server, EMAIL)).rejects.toThrow('belongs to an inspector');
  expect(await server.readCollection('users')).toEqual([inspector]);
  expect((await server.auth.getUser(inspector.id)).customClaims).toBeUndefined();
});

test('a revocation removes the claim', async () => {
  const admin = await server.seeder.addAdmin({ email: EMAIL });
  await revokeAdminRole(server, EMAIL);
  expect((await server.auth.getUser(admin.id)).customClaims).toEqual({});
});

test('a revocation ends access for an ID token that still has the claim', async () => {
  const admin = await server.seeder.addAdmin({ email: EMAIL });
  await revokeAdminRole(server, EMAIL);
  await expectRefusal(
    server.call(admin, 'reinstateInspector', { inspectorId: 'user-1' }),
    'not_permitted',
  );
});

test('a revocation does not delete an inspector', async () => {
  const inspector = await server.seeder.addInspector({ email: EMAIL });
  await expect(revokeAdminRole(server, EMAIL)).rejects.toThrow('not belong to an administrator');
  expect(await server.readCollection('users')).toEqual([inspector]);
});

test('a revocation for an unknown address says so', async () => {
  await expect(revokeAdminRole(server, EMAIL)).rejects.toThrow(`email ${EMAIL} has no account`);
});
