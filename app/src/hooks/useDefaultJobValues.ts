import { MINUTE_MS } from '@orada/domain';

import {
  createDuplicateValues,
  createEmptyValues,
  type JobFormValues,
} from '../services/jobs/jobFormValues';
import { useJobSnapshot } from './useJobs';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';
import { useTemplateEntry } from './useTemplates';

/** The values that a new job or import starts from: empty, or those of the job `sourceJobId`. */
export function useDefaultJobValues(sourceJobId: string | undefined) {
  const now = useNow(MINUTE_MS);
  const language = useLanguage();
  const jobQuery = useJobSnapshot(sourceJobId);
  const { data: sourceJob = null } = jobQuery;
  const entryQuery = useTemplateEntry(sourceJob?.templateId);
  const { data: entry } = entryQuery;

  function getDefaultValues(): JobFormValues | null {
    if (!sourceJobId) return createEmptyValues(now);
    if (!sourceJob || entry === undefined) return null;
    return createDuplicateValues(sourceJob, { language, now, entry });
  }

  return {
    sourceJob,
    /** Null until `query` has data. */
    defaultValues: getDefaultValues(),
    query: sourceJob ? entryQuery : jobQuery,
  };
}
