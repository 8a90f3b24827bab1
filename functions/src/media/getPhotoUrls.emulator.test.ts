import type { Inspector, User } from '@orada/domain';

import { server } from '../../../tests/support/server';
import { addVisit, buildUpload } from '../../../tests/support/server/fieldworkCalls';

let owner: Inspector;

beforeEach(async () => {
  const { inspector, assignment } = await addVisit();
  owner = inspector;
  await server.call(owner, 'uploadPhoto', buildUpload(assignment, { id: 'uploaded' }));
});

async function listPhotoIdsWithUrl(caller: User, photoIds = ['uploaded']) {
  return Object.keys((await server.call(caller, 'getPhotoUrls', { photoIds })).urlsByPhotoId);
}

test('the owner gets a URL', async () => {
  expect(await listPhotoIdsWithUrl(owner)).toEqual(['uploaded']);
});

test('an administrator gets a URL', async () => {
  expect(await listPhotoIdsWithUrl(await server.seeder.addAdmin())).toEqual(['uploaded']);
});

test('another inspector gets none', async () => {
  expect(await listPhotoIdsWithUrl(await server.seeder.addInspector())).toEqual([]);
});

test('a photo that has not arrived does not fail its batch', async () => {
  expect(await listPhotoIdsWithUrl(owner, ['absent', 'uploaded'])).toEqual(['uploaded']);
});
