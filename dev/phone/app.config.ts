// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import { createExpoConfig } from '../../app/config/createExpoConfig';
import { readBuildVariables } from '../../app/config/readBuildVariables';

export default createExpoConfig({
  name: 'Orada Dev',
  applicationId: 'com.orada.app.dev',
  appDirectory: '../../app',
  variables: readBuildVariables(process.env),
});
