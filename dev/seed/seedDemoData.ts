import { createContext } from '../../functions/src/core/context';
import { connectToEmulators } from '../backend/connectToEmulators';
import { createDevMediaStore } from '../backend/mediaStoreMode';
import { FakeMailer } from '../fakes/FakeMailer';
import { FakePushGateway } from '../fakes/FakePushGateway';
import { seedAgency } from './demo/seedAgency';
import { readTemplateFile } from './readTemplateFile';

/** Fills the empty development project. `templatePath` adds a job for the test inspector. */
export async function seedDemoData({
  templatePath,
}: { templatePath?: string } = {}): Promise<void> {
  const extraTemplate =
    templatePath === undefined ? undefined : await readTemplateFile(templatePath);
  const { firestore, auth, disconnect } = connectToEmulators();
  const dependencies = {
    firestore,
    auth,
    clock: Date,
    pushGateway: new FakePushGateway(),
    createMailer: () => new FakeMailer(),
    createMediaStore: () => createDevMediaStore(),
  };
  try {
    await seedAgency(createContext(dependencies, []), extraTemplate);
  } finally {
    await disconnect();
  }
}
