import { bundleFunctions } from './bundleFunctions';
import { runScript } from './runScript';

runScript(async () => {
  await bundleFunctions('functions/src/index.ts', 'functions');
  console.log('Built functions/lib/index.js');
});
