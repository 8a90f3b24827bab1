import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { grantAdminRole, revokeAdminRole } from './adminRole';
import { parseGrantAdminArguments } from './grantAdminArguments';
import { runScript } from './runScript';

const EMULATOR_HOST_VARIABLES = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'];

/** Points firebase-admin at the emulators, and resolves to the project id to use there. */
async function selectEmulatorProject(projectId: string | undefined): Promise<string> {
  // Imported here, so that a hosted project can be changed from a checkout without dev/.
  const { DEV_PROJECT_ID, EMULATOR_VARIABLES } = await import('../dev/environment');
  Object.assign(process.env, EMULATOR_VARIABLES);
  const host = EMULATOR_VARIABLES.FIRESTORE_EMULATOR_HOST;
  await fetch(`http://${host}`).catch(() => {
    throw new Error(
      `no Firestore emulator at ${host}; start npm run dev, or pass --project <id> for a hosted project`,
    );
  });
  return projectId ?? DEV_PROJECT_ID;
}

/** A `demo-` project exists only in the emulators. Any other uses Application Default Credentials. */
async function selectProject(projectId: string | undefined): Promise<string> {
  if (projectId === undefined || projectId.startsWith('demo-')) {
    return selectEmulatorProject(projectId);
  }
  const variableName = EMULATOR_HOST_VARIABLES.find((name) => process.env[name]);
  if (variableName)
    throw new Error(`${variableName} must be unset for hosted project ${projectId}`);
  return projectId;
}

runScript(async () => {
  const options = parseGrantAdminArguments(process.argv.slice(2));
  const projectId = await selectProject(options.projectId);
  const app = initializeApp({ projectId });
  const project = { auth: getAuth(app), firestore: getFirestore(app) };
  if (options.isRevocation) {
    await revokeAdminRole(project, options.email);
    console.log(`${options.email} is no longer an administrator of ${projectId}.`);
  } else {
    await grantAdminRole(project, options.email);
    console.log(`${options.email} is an administrator of ${projectId} and can sign in to the app.`);
  }
});
