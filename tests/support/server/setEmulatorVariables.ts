import { DEV_SECRETS, EMULATOR_VARIABLES } from '../../../dev/environment';

Object.assign(process.env, EMULATOR_VARIABLES, DEV_SECRETS);
