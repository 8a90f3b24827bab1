import { MINUTE_MS } from '@orada/domain';

import {
  createDuplicateValues,
  createEmptyValues,
  type JobFormValues,
} from '../services/jobs/jobFormValues';
import { useJobSnapshot, useTemplateEntries } from './useJobs';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

/** The values that a new job or import starts from: empty, or those of the job `sourceJobId`. */
export function useDefaultJobValues(sourceJobId: string | undefined) {
  const now = useNow(MINUTE_MS);
  const language = useLanguage();
  const jobQuery = useJobSnapshot(sourceJobId);
  const entriesQuery = useTemplateEntries();
  const { data: sourceJob = null } = jobQuery;
  const { data: entries } = entriesQuery;

  function getDefaultValues(): JobFormValues | null {
    if (!sourceJobId) return createEmptyValues(now);
    if (!sourceJob || !entries) return null;
    return createDuplicateValues(sourceJob, { language, now, entries });
  }

  return {
    sourceJob,
    /** Null until `query` has data. */
    defaultValues: getDefaultValues(),
    query: sourceJob ? entriesQuery : jobQuery,
  };
}
