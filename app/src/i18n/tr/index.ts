import type { RefusalReason } from '@orada/domain';

import { adminJobs, jobRefusals } from './adminJobs';
import { catalogue } from './catalogue';
import { common, commonRefusals, connection, errors, formSummary, tabs, time } from './common';
import { companies, companyRefusals } from './companies';
import { earnings } from './earnings';
import { form } from './form';
import { inspectors } from './inspectors';
import { jobForm } from './jobForm';
import { jobImport } from './jobImport';
import { myJobs } from './myJobs';
import { notifications } from './notifications';
import { offerRefusals, offers } from './offers';
import { payoutRefusals, payouts } from './payouts';
import { photos } from './photos';
import { privacy } from './privacy';
import { accountRefusals, profile } from './profile';
import { registration } from './registration';
import { reports } from './reports';
import { review, reviewRefusals } from './review';
import { settings } from './settings';
import { signIn, signInRefusals } from './signIn';
import { submissionRefusals } from './submissions';
import { submitCheck } from './submitCheck';
import { templateRefusals, templates } from './templates';

export const tr = {
  adminJobs,
  catalogue,
  common,
  companies,
  connection,
  earnings,
  errors,
  form,
  formSummary,
  inspectors,
  jobForm,
  jobImport,
  myJobs,
  notifications,
  offers,
  payouts,
  photos,
  privacy,
  profile,
  registration,
  reports,
  review,
  settings,
  signIn,
  submitCheck,
  tabs,
  templates,
  time,
  refusals: {
    ...accountRefusals,
    ...commonRefusals,
    ...companyRefusals,
    ...jobRefusals,
    ...offerRefusals,
    ...payoutRefusals,
    ...reviewRefusals,
    ...signInRefusals,
    ...submissionRefusals,
    ...templateRefusals,
  } satisfies Record<RefusalReason, string>,
};
