// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import { createExpoConfig } from './config/createExpoConfig';
import { readBuildVariables } from './config/readBuildVariables';

export default createExpoConfig({
  name: 'Orada',
  applicationId: 'com.orada.app',
  appDirectory: '.',
  variables: readBuildVariables(process.env),
});
