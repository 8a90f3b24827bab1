import { EMULATOR_VARIABLES } from '../environment';

const { FIREBASE_AUTH_EMULATOR_HOST, FIRESTORE_EMULATOR_HOST } = EMULATOR_VARIABLES;

async function sendDeleteRequest(url: string): Promise<void> {
  const response = await fetch(url, {
    method: 'DELETE',
    // The emulator closes an idle connection, which would fail the next request that reuses it.
    headers: { Authorization: 'Bearer owner', Connection: 'close' },
  });
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
}

/** Deletes every document and account of `projectId` in the emulators. */
export async function clearEmulators(projectId: string): Promise<void> {
  const projectPath = `emulator/v1/projects/${projectId}`;
  await Promise.all([
    sendDeleteRequest(
      `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    ),
    sendDeleteRequest(`http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`),
  ]);
}
