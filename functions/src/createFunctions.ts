import * as accounts from './accounts';
import * as companies from './companies';
import type { ServerDependencies } from './core/dependencies';
import * as jobs from './jobs';
import * as media from './media';
import * as notifications from './notifications';
import * as offers from './offers';
import * as payouts from './payouts';
import * as reviews from './reviews';
import * as signIn from './signIn';
import * as submissions from './submissions';
import * as templates from './templates';

/** The index of each area exports its function definitions and nothing else. */
const DEFINITIONS = {
  ...accounts,
  ...companies,
  ...jobs,
  ...media,
  ...notifications,
  ...offers,
  ...payouts,
  ...reviews,
  ...signIn,
  ...submissions,
  ...templates,
};

type CloudFunctions = {
  [Name in keyof typeof DEFINITIONS]: ReturnType<(typeof DEFINITIONS)[Name]>;
};

export function createFunctions(dependencies: ServerDependencies): CloudFunctions {
  const entries = Object.entries(DEFINITIONS).map(([name, createFunction]) => [
    name,
    createFunction(dependencies),
  ]);
  return Object.fromEntries(entries) as CloudFunctions;
}
